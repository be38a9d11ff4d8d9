import { light } from '@civar/domain/palette';
import { CODE_LIFETIME_MINUTES } from '@civar/domain/schemas/account';

const TEXTS = {
  en: {
    subject: 'Your Civar code',
    sign_in: 'Enter this code in the app to sign in.',
    sign_up: 'Welcome! Enter this code in the app to open your account.',
    repeated_sign_up:
      'You already have an account. Entering this code in the app signs you in and sets the password you just chose.',
    reset: 'Enter this code in the app to choose a new password.',
    footer: `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone. If you didn’t ask for it, you can ignore this email.`,
  },
  tr: {
    subject: 'Civar kodunuz',
    sign_in: 'Giriş yapmak için bu kodu uygulamaya girin.',
    sign_up: 'Hoş geldiniz! Hesabınızı açmak için bu kodu uygulamaya girin.',
    repeated_sign_up:
      'Zaten bir hesabınız var. Bu kodu uygulamaya girerseniz hesabınıza giriş yapılır ve az önce seçtiğiniz şifre geçerli olur.',
    reset: 'Yeni bir şifre belirlemek için bu kodu uygulamaya girin.',
    footer: `Kod tek kullanımlıktır ve ${CODE_LIFETIME_MINUTES} dakika geçerlidir. Kimseyle paylaşmayın. Kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.`,
  },
};

/** Returns `{subject, text, html}`. No user input is interpolated. */
export function renderCodeMail({ language, template, code }) {
  const { subject, footer, [template]: instruction } = TEXTS[language];
  return {
    subject: `${subject}: ${code}`,
    text: `${instruction}\n\n${code}\n\n${footer}\n`,
    html: `<!doctype html>
<html lang="${language}">
  <body style="font: 16px/1.5 Lato, Arial, sans-serif">
    <div style="max-width: 440px; margin: auto; padding: 16px; border-top: 6px solid ${light.brand}">
      <h1 style="font-size: 22px">Civar</h1>
      <p>${instruction}</p>
      <p style="padding: 16px; border-radius: 12px; background: ${light.tint}; color: ${light.ink}; font-size: 32px; font-weight: bold; letter-spacing: 8px; text-align: center">${code}</p>
      <p style="font-size: 13px">${footer}</p>
    </div>
  </body>
</html>`,
  };
}
