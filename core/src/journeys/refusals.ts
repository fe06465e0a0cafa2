import { defineMessages } from '../i18n';

export const journeyRefusals = defineMessages({
  ended: {
    en: 'This journey has ended.',
    fr: 'Ce trajet est terminé.',
    es: 'Este viaje ha terminado.',
    ar: 'انتهت هذه الرحلة.',
  },
  planFixed: {
    en: 'This journey has left or ended, so its plan can no longer change.',
    fr: 'Ce trajet a commencé ou est terminé : son plan ne peut plus changer.',
    es: 'Este viaje ya salió o terminó, así que su plan ya no puede cambiar.',
    ar: 'بدأت هذه الرحلة أو انتهت، فلا يمكن تغيير خطتها.',
  },
  planChanged: {
    en: 'The plan has changed since you read it. Read it again.',
    fr: 'Le plan a changé depuis votre lecture. Relisez-le.',
    es: 'El plan ha cambiado desde que lo leyó. Léalo de nuevo.',
    ar: 'تغيّرت الخطة منذ أن قرأتها. اقرأها مجددًا.',
  },
  notAllowed: {
    en: 'Only a traveller, their manager or the person on duty can do this.',
    fr: 'Seuls un voyageur, son responsable ou la personne de permanence peuvent le faire.',
    es: 'Solo pueden hacerlo un viajero, su responsable o la persona de guardia.',
    ar: 'لا يمكن ذلك إلا لأحد المسافرين أو مديره أو المناوب.',
  },
  notWatcher: {
    en: 'Only the staff who watch this journey can see this.',
    fr: 'Seules les personnes qui surveillent ce trajet peuvent voir ceci.',
    es: 'Solo quienes vigilan este viaje pueden ver esto.',
    ar: 'لا يطّلع على هذا إلا من يراقب هذه الرحلة.',
  },
  notApprover: {
    en: 'Only a manager who is not travelling can approve this journey.',
    fr: 'Seul un responsable qui ne voyage pas peut approuver ce trajet.',
    es: 'Solo un responsable que no viaje puede aprobar este viaje.',
    ar: 'لا يوافق على هذه الرحلة إلا مدير غير مسافر فيها.',
  },
  unknownTraveller: {
    en: 'One of these travellers is not in your organization.',
    fr: 'L’un de ces voyageurs ne fait pas partie de votre organisation.',
    es: 'Uno de estos viajeros no pertenece a su organización.',
    ar: 'أحد هؤلاء المسافرين ليس من منظمتك.',
  },
  unknownTracker: {
    en: 'One of these trackers is not registered, or belongs to someone who is not travelling.',
    fr: 'L’une de ces balises n’est pas enregistrée, ou appartient à quelqu’un qui ne voyage pas.',
    es: 'Uno de estos rastreadores no está registrado, o es de alguien que no viaja.',
    ar: 'أحد أجهزة التتبع هذه غير مسجّل، أو يخص شخصًا غير مسافر.',
  },
  unknownWaypoint: {
    en: 'This journey has no such waypoint.',
    fr: 'Ce trajet n’a pas cette étape.',
    es: 'Este viaje no tiene esa parada.',
    ar: 'لا توجد هذه المحطة في الرحلة.',
  },
});
