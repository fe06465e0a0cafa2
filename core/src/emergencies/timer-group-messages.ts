import { defineMessages } from '../i18n';

export const timerGroupMessages = defineMessages({
  title: {
    en: '{count, number} missed check-ins',
    fr: '{count, number} pointages manqués',
    es: '{count, number} confirmaciones no recibidas',
    ar: 'تأكيدات سلامة فائتة: {count, number}',
  },
  teamTitle: {
    en: '{count, number} missed check-ins in {teamName}',
    fr: '{teamName} : {count, number} pointages manqués',
    es: '{count, number} confirmaciones no recibidas en {teamName}',
    ar: 'تأكيدات سلامة فائتة في {teamName}: {count, number}',
  },
  networkHint: {
    en: 'The mobile network may be down. None of them is known to be safe.',
    fr: 'Le réseau mobile est peut-être en panne. Rien ne confirme que ces personnes sont en sécurité.',
    es: 'Puede que la red móvil esté caída. No consta que estas personas estén a salvo.',
    ar: 'قد تكون شبكة الهاتف معطلة. لم تتأكد سلامة أي منهم.',
  },
  acknowledged: {
    en: 'All acknowledged by {names}',
    fr: 'Tous pris en charge par {names}',
    es: 'Todas atendidas por {names}',
    ar: 'استلمها كلها {names}',
  },
  acknowledgeAll: {
    en: 'Acknowledge all {count, number}',
    fr: 'Prendre en charge les {count, number}',
    es: 'Atender las {count, number}',
    ar: 'تأكيد استلام الكل ({count, number})',
  },
  acknowledgeConsequence: {
    en: 'Nobody else will be alerted about these people. You take on checking that each of them is safe.',
    fr: 'Personne d’autre ne sera alerté pour ces personnes. Vous vous chargez de vérifier que chacune est en sécurité.',
    es: 'No se avisará a nadie más sobre estas personas. Usted se encarga de comprobar que cada una está a salvo.',
    ar: 'لن يُنبَّه أحد آخر بشأن هؤلاء الأشخاص. ستتولى التحقق من سلامة كل منهم.',
  },
  showPeople: { en: 'Show people', fr: 'Afficher les personnes', es: 'Mostrar personas', ar: 'عرض الأشخاص' },
  hidePeople: { en: 'Hide people', fr: 'Masquer les personnes', es: 'Ocultar personas', ar: 'إخفاء الأشخاص' },
});
