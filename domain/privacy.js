/** The privacy notice by language, shown in the app and at `/privacy`. */
export const PRIVACY_NOTICE = {
  en: {
    title: 'Privacy',
    sections: [
      {
        heading: 'You don’t need an account',
        body: 'The guide, duty pharmacies, events and news are open to everyone. Civar shows no ads, doesn’t track you and doesn’t sell your data.',
      },
      {
        heading: 'Your location stays on your phone',
        body: 'Distances are worked out on your phone, and your position is never sent to us. Saved places, saved articles and recent searches are kept on your phone too. What you search for is sent to our server only to find the results.',
      },
      {
        heading: 'What we keep for members',
        body: 'Your email address, display name, photo and language; a one-way hash of your password; your reviews, reports and blocked members; the events you attend or follow; your notifications; and a token and topic choices for each phone you’re signed in on. To protect accounts, code requests and failed sign-ins are kept for a day, with hashes of the email and network address.',
      },
      {
        heading: 'What others can see',
        body: 'Your display name and photo appear beside your reviews. Your email address is never public. Events show only how many people are going, not who.',
      },
      {
        heading: 'Other services',
        body: 'Maps are loaded from Mapbox, which receives your network address and the area shown. Sign-in codes pass through our email provider. Directions open in your phone’s maps app, under its own terms.',
      },
      {
        heading: 'Deleting your account',
        body: 'Choose Profile → Delete account. Your profile, photo, reviews, attendance, notifications and phone registrations are removed at once. Places and events you added to the guide stay there, with no link to you.',
      },
    ],
  },
  tr: {
    title: 'Gizlilik',
    sections: [
      {
        heading: 'Hesap açmanız gerekmez',
        body: 'Rehber, nöbetçi eczaneler, etkinlikler ve haberler herkese açıktır. Civar reklam göstermez, sizi izlemez ve verilerinizi satmaz.',
      },
      {
        heading: 'Konumunuz telefonunuzda kalır',
        body: 'Uzaklıklar telefonunuzda hesaplanır; konumunuz bize hiçbir zaman gönderilmez. Kaydettiğiniz yerler, yazılar ve son aramalarınız da telefonunuzda tutulur. Aradığınız sözcükler yalnızca sonuçları bulmak için sunucumuza iletilir.',
      },
      {
        heading: 'Üyeler için neleri saklarız',
        body: 'E-posta adresinizi, görünen adınızı, fotoğrafınızı ve dilinizi; şifrenizin tek yönlü özetini; yorumlarınızı, şikâyetlerinizi ve engellediğiniz üyeleri; katıldığınız ya da takip ettiğiniz etkinlikleri; bildirimlerinizi; giriş yaptığınız her telefon için bir anahtarı ve konu tercihlerinizi. Hesapları korumak için kod istekleri ve başarısız girişler, e-posta ve ağ adresinin özetiyle bir gün saklanır.',
      },
      {
        heading: 'Başkaları neleri görür',
        body: 'Görünen adınız ve fotoğrafınız yorumlarınızın yanında yer alır. E-posta adresiniz hiçbir zaman yayımlanmaz. Etkinliklerde kimlerin katıldığı değil, yalnızca katılımcı sayısı gösterilir.',
      },
      {
        heading: 'Diğer hizmetler',
        body: 'Haritalar Mapbox’tan yüklenir; Mapbox ağ adresinizi ve gösterilen bölgeyi görür. Giriş kodları e-posta sağlayıcımız üzerinden iletilir. Yol tarifi, telefonunuzun harita uygulamasında o uygulamanın koşullarıyla açılır.',
      },
      {
        heading: 'Hesabınızı silme',
        body: 'Profil → Hesabı sil adımlarını izleyin. Profiliniz, fotoğrafınız, yorumlarınız, katılımlarınız, bildirimleriniz ve telefon kayıtlarınız hemen silinir. Rehbere eklediğiniz yerler ve etkinlikler, sizinle bağlantısı kaldırılarak yayında kalır.',
      },
    ],
  },
};
