export const sightReviews = {
  'Ak Teraslar': [
    {
      author: 'Deniz Arslan',
      stars: 5,
      body: 'Go at opening time, before the coaches. Bring a bag for your shoes.',
    },
    {
      author: 'Leyla Aksoy',
      stars: 5,
      body: 'I have lived here for thirty years and still stop to look. Winter mornings are the best.',
    },
    {
      author: 'Gökhan Polat',
      stars: 4,
      body: 'Beautiful, but slippery near the upper pools, and there is no shade at all.',
    },
  ],
  'Tarihi Çifte Hamam': [
    {
      author: 'Nazlı Erdem',
      stars: 5,
      body: 'The light through the dome alone is worth the ticket. They explain everything to first-timers.',
    },
  ],
  'Saat Kulesi': [
    {
      author: 'Mehmet Kurt',
      stars: 4,
      body: 'Come on a Friday morning and the keeper may let you watch him wind it.',
    },
  ],
  'Kale Sokak Evleri': [
    {
      author: 'Ayşe Demir',
      stars: 4,
      body: 'Lovely in the late afternoon. People live here, so keep your voice down.',
    },
  ],
  'Bakırcılar Çarşısı': [
    {
      author: 'Fatma Öztürk',
      stars: 5,
      body: 'Had my mother’s pans re-tinned while I drank a tea. Real workshops, fair prices.',
    },
  ],
  'Kent Müzesi': [
    {
      author: 'İlker Doğan',
      stars: 4,
      body: 'Small, free and surprisingly moving. Allow time for the letters.',
    },
  ],
  'Kırmızı Su': [
    {
      author: 'Burak Şahin',
      stars: 3,
      body: 'The colours are striking, but ten minutes is enough. Keep hold of small children.',
    },
  ],
};
