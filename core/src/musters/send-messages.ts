import { defineMessages } from '../i18n';
import { boardMessages } from './messages';

export const sendLabels = defineMessages({
  notice: { en: 'Send notice', fr: 'Envoyer un avis', es: 'Enviar aviso', ar: 'إرسال إعلان' },
  checkin: boardMessages.sendCheckIn,
  muster: boardMessages.startMuster,
});

export const kindHints = defineMessages({
  notice: {
    en: 'Asks only to be read. People who join or arrive later get it too.',
    fr: 'Demande seulement à être lu. Ceux qui arrivent plus tard le reçoivent aussi.',
    es: 'Solo pide que se lea. Quienes lleguen más tarde también lo reciben.',
    ar: 'يُطلب قراءته فقط. يصل أيضًا إلى من ينضم أو يصل لاحقًا.',
  },
  checkin: {
    en: 'Asks each person whether they are OK.',
    fr: 'Demande à chacun si tout va bien.',
    es: 'Pregunta a cada persona si está bien.',
    ar: 'يسأل كل شخص إن كان بخير.',
  },
  muster: {
    en: 'Calls everyone to an assembly point.',
    fr: 'Appelle tout le monde à un point de rassemblement.',
    es: 'Convoca a todos a un punto de encuentro.',
    ar: 'يستدعي الجميع إلى نقطة تجمّع.',
  },
});

export const languageNames = defineMessages({
  en: { en: 'English', fr: 'Anglais', es: 'Inglés', ar: 'الإنجليزية' },
  fr: { en: 'French', fr: 'Français', es: 'Francés', ar: 'الفرنسية' },
  es: { en: 'Spanish', fr: 'Espagnol', es: 'Español', ar: 'الإسبانية' },
  ar: { en: 'Arabic', fr: 'Arabe', es: 'Árabe', ar: 'العربية' },
});

/** The Send form, on the phone and in the console. */
export const sendMessages = defineMessages({
  kind: { en: 'Kind', fr: 'Type', es: 'Tipo', ar: 'النوع' },
  audience: { en: 'Who', fr: 'À qui', es: 'A quién', ar: 'إلى من' },
  teams: { en: 'Teams', fr: 'Équipes', es: 'Equipos', ar: 'الفرق' },
  area: { en: 'An area', fr: 'Une zone', es: 'Una zona', ar: 'منطقة' },
  radius: { en: 'Radius', fr: 'Rayon', es: 'Radio', ar: 'نصف القطر' },
  allTeams: { en: 'All my teams', fr: 'Toutes mes équipes', es: 'Todos mis equipos', ar: 'كل فرقي' },
  urgent: { en: 'Urgent', fr: 'Urgent', es: 'Urgente', ar: 'عاجل' },
  templates: { en: 'Templates', fr: 'Modèles', es: 'Plantillas', ar: 'القوالب' },
  teamsRequired: {
    en: 'Choose at least one team.',
    fr: 'Choisissez au moins une équipe.',
    es: 'Elija al menos un equipo.',
    ar: 'اختر فريقًا واحدًا على الأقل.',
  },
  centerRequired: {
    en: 'Choose the centre of the area.',
    fr: 'Choisissez le centre de la zone.',
    es: 'Elija el centro de la zona.',
    ar: 'اختر مركز المنطقة.',
  },
  includeUnknown: {
    en: 'Include people whose position is unknown',
    fr: 'Inclure ceux dont la position est inconnue',
    es: 'Incluir a quienes tienen posición desconocida',
    ar: 'تضمين من موقعهم غير معروف',
  },
  includeUnknownHint: {
    en: 'People who are off duty are always included.',
    fr: 'Les personnes hors service sont toujours incluses.',
    es: 'Las personas fuera de servicio se incluyen siempre.',
    ar: 'من هم خارج الدوام مشمولون دائمًا.',
  },
  urgentHint: {
    en: 'Sounds like a muster.{hasSmsGateway, select, true { Whoever has not read it in 2 minutes is texted.} other {}}',
    fr: 'Sonne comme un rassemblement.{hasSmsGateway, select, true { Qui ne l’a pas lu en 2 minutes reçoit un SMS.} other {}}',
    es: 'Suena como un recuento.{hasSmsGateway, select, true { Quien no lo lea en 2 minutos recibe un SMS.} other {}}',
    ar: 'يرنّ كنداء التجمّع.{hasSmsGateway, select, true { من لم يقرأه خلال دقيقتين تصله رسالة نصية.} other {}}',
  },
  addTranslations: {
    en: 'Add other languages',
    fr: 'Ajouter d’autres langues',
    es: 'Añadir otros idiomas',
    ar: 'إضافة لغات أخرى',
  },
  translationsHint: {
    en: 'Each person gets their own language. If it is blank, they get the message above.',
    fr: 'Chacun reçoit sa langue. Si elle est vide, il reçoit le message ci-dessus.',
    es: 'Cada persona recibe su idioma. Si está en blanco, recibe el mensaje de arriba.',
    ar: 'يتلقى كل شخص النص بلغته. إن تُرك فارغًا تلقّى الرسالة أعلاه.',
  },
  saveTemplate: {
    en: 'Save as a template',
    fr: 'Enregistrer comme modèle',
    es: 'Guardar como plantilla',
    ar: 'حفظ كقالب',
  },
  templateSaved: {
    en: 'Saved as a template',
    fr: 'Enregistré comme modèle',
    es: 'Guardado como plantilla',
    ar: 'محفوظ كقالب',
  },
  deleteTemplate: {
    en: 'Delete template',
    fr: 'Supprimer le modèle',
    es: 'Eliminar plantilla',
    ar: 'حذف القالب',
  },
  recipientCount: {
    en: '{count, plural, one {# person} other {# people}}',
    fr: '{count, plural, one {# personne} other {# personnes}}',
    es: '{count, plural, one {# persona} other {# personas}}',
    ar: 'عدد الأشخاص: {count, number}',
  },
  unreachableCount: {
    en: '{count, plural, =0 {all can be reached} other {# cannot be reached}}',
    fr: '{count, plural, =0 {toutes joignables} one {# injoignable} other {# injoignables}}',
    es: '{count, plural, =0 {todas localizables} other {# sin forma de contacto}}',
    ar: '{count, plural, =0 {يمكن الوصول إلى الجميع} other {يتعذّر الوصول إلى #}}',
  },
  textCount: {
    en: '{count, plural, =0 {no texts} one {up to # text} other {up to # texts}}',
    fr: '{count, plural, =0 {aucun SMS} other {jusqu’à # SMS}}',
    es: '{count, plural, =0 {ningún SMS} other {hasta # SMS}}',
    ar: '{count, plural, =0 {لا رسائل نصية} other {رسائل نصية: حتى #}}',
  },
  teamlessCount: {
    en: '{count, plural, one {# person in no team is} other {# people in no team are}} left out',
    fr: '{count, plural, one {non envoyé à # personne sans équipe} other {non envoyé à # personnes sans équipe}}',
    es: '{count, plural, one {no se envía a # persona sin equipo} other {no se envía a # personas sin equipo}}',
    ar: 'لن يُرسَل إلى من ليسوا في فريق ({count, number})',
  },
  reachUnknown: {
    en: 'Who can be reached is not known yet',
    fr: 'On ne sait pas encore qui est joignable',
    es: 'Aún no se sabe a quién se puede contactar',
    ar: 'لم يُعرف بعد من يمكن الوصول إليه',
  },
});

export const noticeMessages = defineMessages({
  unread: { en: 'Not read', fr: 'Non lu', es: 'Sin leer', ar: 'غير مقروء' },
  ended: { en: 'Ended', fr: 'Terminé', es: 'Finalizado', ar: 'منتهٍ' },
  until: { en: 'Until {time}', fr: 'Jusqu’au {time}', es: 'Hasta el {time}', ar: 'حتى {time}' },
  remind: {
    en: 'Remind those who have not read it',
    fr: 'Relancer ceux qui ne l’ont pas lu',
    es: 'Recordar a quienes no lo han leído',
    ar: 'تذكير من لم يقرؤوه',
  },
  nobodyYet: {
    en: 'Nobody has this notice yet',
    fr: 'Personne n’a encore cet avis',
    es: 'Nadie tiene aún este aviso',
    ar: 'لم يصل هذا الإعلان إلى أحد بعد',
  },
  withdrawConsequence: {
    en: 'It leaves everyone’s Safety tab, and nobody else gets it. They are not told, so send a new notice if they must know.',
    fr: 'Il disparaît de l’onglet Sécurité de chacun, et personne d’autre ne le reçoit. Nul n’en est averti : envoyez un nouvel avis s’il le faut.',
    es: 'Desaparece de la pestaña Seguridad de todos y nadie más lo recibe. No se les avisa: envíe un aviso nuevo si deben saberlo.',
    ar: 'يختفي من تبويب السلامة لدى الجميع ولا يصل إلى غيرهم. لن يُبلَّغوا بذلك، فأرسل إعلانًا جديدًا إن لزم.',
  },
});
