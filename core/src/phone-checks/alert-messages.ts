import { defineMessages } from '../i18n';

export const messages = defineMessages({
  phoneTest: {
    en: 'Phone test. Nobody needs help. Tap to confirm.',
    fr: 'Test du téléphone. Personne n’a besoin d’aide. Touchez pour confirmer.',
    es: 'Prueba del teléfono. Nadie necesita ayuda. Toque para confirmar.',
    ar: 'اختبار الهاتف. لا أحد يحتاج إلى مساعدة. المس للتأكيد.',
  },
  geofencesChanged: {
    en: 'The geofences that watch you have changed. Open the app.',
    fr: 'Les zones surveillées qui vous concernent ont changé. Ouvrez l’application.',
    es: 'Las geocercas que le supervisan han cambiado. Abra la aplicación.',
    ar: 'تغيّرت النطاقات الجغرافية التي تشملك. افتح التطبيق.',
  },
});
