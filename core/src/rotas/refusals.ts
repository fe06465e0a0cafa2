import { defineMessages } from '../i18n';

export const rotaRefusals = defineMessages({
  tooManyOverrides: {
    en: 'This rota has too many overrides. Ask an admin to remove some.',
    fr: 'Ce planning compte trop de remplacements. Demandez à un administrateur d’en supprimer.',
    es: 'Este turno tiene demasiadas sustituciones. Pida a un administrador que elimine algunas.',
    ar: 'في هذا الجدول عدد كبير جدًا من التبديلات. اطلب من أحد المسؤولين حذف بعضها.',
  },
});
