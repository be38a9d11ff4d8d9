export const restaurantReviews = {
  'Hacı Usta Pide Salonu': [
    {
      author: 'Emre Çelik',
      stars: 5,
      body: 'Thin, crisp and on the table in eight minutes. Leave room for the tahini one.',
    },
    {
      author: 'Deniz Arslan',
      stars: 4,
      body: 'The best pide in town, and everyone knows it: come before half past twelve or queue.',
    },
    {
      author: 'Mehmet Kurt',
      stars: 5,
      body: 'I have eaten here since the grandfather ran the oven. Nothing has changed, thankfully.',
    },
  ],
  'Çınaraltı Çay Bahçesi': [
    {
      author: 'Oğuz Tekin',
      stars: 4,
      body: 'Fresh tea, deep shade, and nobody hurries you. Do not play backgammon with the man in the cap.',
    },
  ],
  'Usta’nın Yeri': [
    {
      author: 'Gökhan Polat',
      stars: 5,
      body: 'Beans, rice and pickles for the price of a coffee elsewhere. You will share a table.',
    },
  ],
  'Kâşık Mantı Evi': [
    {
      author: 'Fatma Öztürk',
      stars: 5,
      body: 'As small as my grandmother made them. They sell it frozen by the kilo too.',
    },
  ],
  'Gece Çorbacısı': [
    {
      author: 'Nazlı Erdem',
      stars: 5,
      body: 'After a night shift at the hospital, this lentil soup is the only thing I want.',
    },
    {
      author: 'İlker Doğan',
      stars: 1,
      body: 'The waiter is an idiot and so is anyone who eats here.',
      reports: ['offensive'],
    },
  ],
  'Değirmen Alabalık': [
    {
      author: 'Leyla Aksoy',
      stars: 4,
      body: 'The children paddled while we ate. Good trout, slow service on a Sunday.',
    },
  ],
  'Kuyu Kebap Salih': [
    {
      author: 'Burak Şahin',
      stars: 5,
      body: 'Falls off the bone. It was sold out by two, so make it lunch.',
    },
    {
      author: 'Oğuz Tekin',
      stars: 1,
      body: 'Forget this place. My cousin’s grill on the ring road has 20% off this week.',
      hidden: true,
    },
  ],
  'Teras Kahvaltı': [
    {
      author: 'Ayşe Demir',
      stars: 4,
      body: 'One breakfast feeds two. You pay for the view, but what a view.',
    },
  ],
  'Zeytin Dalı': [
    {
      author: 'Hande Güneş',
      stars: 5,
      body: 'The first time I have not had to explain what vegan means. Try the stuffed courgette flowers.',
    },
  ],
  'Irmak Gözleme': [
    {
      author: 'Ceren Koç',
      stars: 4,
      body: 'The nettle one is wonderful. The nearest cash machine is back in the square.',
    },
  ],
  'Kale Kahvesi': [
    {
      author: 'Emre Çelik',
      stars: 5,
      body: 'Worth all 112 steps. Get there half an hour before sunset for a seat by the wall.',
    },
  ],
};
