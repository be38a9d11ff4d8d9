export const lodgingReviews = {
  'Kaplıca Otel': [
    {
      author: 'Ayşe Demir',
      stars: 5,
      body: 'The outdoor pool at dusk is worth the trip alone. Spotless rooms and a huge village breakfast.',
      owner_reply:
        'Thank you, Ayşe Hanım. The quince jam is my mother’s; I will pass it on.',
    },
    {
      author: 'Burak Şahin',
      stars: 4,
      body: 'Lovely water and kind staff. Parking is tight.',
    },
    {
      author: 'Ceren Koç',
      stars: 5,
      body: 'We came for one night and stayed for three. Ask for a room on the garden side: you wake up to steam rising off the terraces.',
    },
    {
      author: 'İlker Doğan',
      stars: 3,
      body: 'The pools are excellent, but our room was above the kitchen and the fan started at six.',
      owner_reply:
        'You are right, and I am sorry. We have since moved the fan to the other side of the roof.',
    },
    {
      author: 'Fatma Öztürk',
      stars: 5,
      body: 'I bring my father every autumn for his knees. They remember how he takes his tea.',
    },
  ],
  'Safran Konak': [
    {
      author: 'Leyla Aksoy',
      stars: 5,
      body: 'I lay looking at the painted ceiling instead of sleeping. The stairs are steep, so pack light.',
    },
    {
      author: 'Deniz Arslan',
      stars: 5,
      body: 'Put my in-laws here for the wedding. They still talk about breakfast under the mulberry tree.',
    },
  ],
  'Çınar Termal': [
    {
      author: 'Mehmet Kurt',
      stars: 4,
      body: 'A thermal tub in the room, and the physiotherapist knows her job. Dinner is ordinary.',
    },
  ],
  'Gökçe Yayla Oteli': [
    {
      author: 'Hande Güneş',
      stars: 5,
      body: 'A balloon landed ten metres from our breakfast table. The last two kilometres are gravel.',
    },
  ],
  'Büyük Ilıca Oteli': [
    {
      author: 'Nazlı Erdem',
      stars: 4,
      body: 'Faded in the best way. My mother’s wheelchair went everywhere, the pool included.',
    },
    {
      author: 'Oğuz Tekin',
      stars: 1,
      body: 'Why pay this much? Daily flats at half the price, message me for the list.',
      reports: ['spam', 'spam'],
    },
  ],
  'Otel İstasyon': [
    {
      author: 'Emre Çelik',
      stars: 4,
      body: 'Got off the coach at two in the morning and there really was soup. Thin walls, clean sheets.',
    },
  ],
  'Nermin Hanım Pansiyon': [
    {
      author: 'Ceren Koç',
      stars: 5,
      body: 'Like staying with an aunt. We left with two jars of fig jam and a recipe.',
    },
  ],
  'Asmalı Ev': [
    {
      author: 'Gökhan Polat',
      stars: 4,
      body: 'Our dog was greeted before we were. Borrow the map for the plateau walk.',
    },
  ],
  'Yolcu Motel': [
    {
      author: 'Burak Şahin',
      stars: 3,
      body: 'Fine for one night, and the charger worked. You hear the lorries until late.',
    },
  ],
  'Öğretmen Emin’in Evi': [
    {
      author: 'Hande Güneş',
      stars: 5,
      body: 'Say yes to the walk. Three hours, and we never once looked at our phones.',
    },
  ],
};
