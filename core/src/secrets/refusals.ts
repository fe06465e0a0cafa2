import { defineMessages } from '../i18n';

export const secretRefusals = defineMessages({
  keyMissing: {
    en: 'This cannot be saved, because the server is missing its encryption key. Tell whoever runs the server.',
    fr: 'Enregistrement impossible : il manque au serveur sa clé de chiffrement. Prévenez la personne qui gère le serveur.',
    es: 'No se puede guardar porque al servidor le falta su clave de cifrado. Avise a quien administra el servidor.',
    ar: 'يتعذّر الحفظ لأن مفتاح التشفير مفقود من الخادم. أبلغ المسؤول عن تشغيل الخادم.',
  },
});
