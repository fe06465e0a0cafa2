import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  signIn: {
    en: 'Use company sign-in',
    fr: 'Utiliser la connexion d’entreprise',
    es: 'Usar el acceso corporativo',
    ar: 'الدخول بحساب المؤسسة',
  },
  notSignedIn: {
    en: 'You are not signed in',
    fr: 'Vous n’êtes pas connecté',
    es: 'No ha iniciado sesión',
    ar: 'لم يتم تسجيل دخولك',
  },
  emailHint: {
    en: 'It tells the app which company to sign you in with.',
    fr: 'Elle indique à l’application auprès de quelle entreprise vous connecter.',
    es: 'Así la app sabe con qué empresa iniciar su sesión.',
    ar: 'به يعرف التطبيق المؤسسة التي تسجّل الدخول عبرها.',
  },
  noBrowser: {
    en: 'Company sign-in needs a web browser, and none could be opened.',
    fr: 'La connexion d’entreprise nécessite un navigateur web, et aucun n’a pu être ouvert.',
    es: 'El acceso corporativo necesita un navegador web y no se pudo abrir ninguno.',
    ar: 'يحتاج الدخول بحساب المؤسسة إلى متصفح ويب، وتعذّر فتح أي متصفح.',
  },
});
