import { defineMessages } from '../i18n';

export const journeyMessages = defineMessages({
  planned: { en: 'Planned', fr: 'Prévu', es: 'Previsto', ar: 'مخطط لها' },
  awaitingApproval: { en: 'Needs approval', fr: 'À approuver', es: 'Por aprobar', ar: 'تنتظر الموافقة' },
  unapproved: { en: 'Not approved', fr: 'Non approuvé', es: 'Sin aprobar', ar: 'دون موافقة' },
  underWay: { en: 'On the road', fr: 'En route', es: 'En ruta', ar: 'في الطريق' },
  due: { en: 'Due', fr: 'Échu', es: 'Vencido', ar: 'حان موعدها' },
  overdue: { en: 'Overdue', fr: 'En retard', es: 'Con retraso', ar: 'متأخرة' },
  finished: { en: 'Finished', fr: 'Terminé', es: 'Terminado', ar: 'انتهت' },
  cancelled: { en: 'Cancelled', fr: 'Annulé', es: 'Cancelado', ar: 'أُلغيت' },
  leaves: {
    en: 'Leaves {name} at {time}',
    fr: 'Départ de {name} à {time}',
    es: 'Sale de {name} a las {time}',
    ar: 'تغادر {name} عند {time}',
  },
  next: {
    en: 'Next: {name} at {time}',
    fr: 'Prochaine étape : {name} à {time}',
    es: 'Siguiente: {name} a las {time}',
    ar: 'التالية: {name} عند {time}',
  },
  lastContact: {
    en: 'Last contact {age}',
    fr: 'Dernier contact {age}',
    es: 'Último contacto {age}',
    ar: 'آخر اتصال {age}',
  },
  expected: {
    en: 'Expected at {time}',
    fr: 'Prévu à {time}',
    es: 'Previsto a las {time}',
    ar: 'الموعد {time}',
  },
  left: { en: 'Left at {time}', fr: 'Départ à {time}', es: 'Salida a las {time}', ar: 'المغادرة عند {time}' },
  checkedIn: {
    en: 'Checked in at {time}',
    fr: 'Pointé à {time}',
    es: 'Confirmado a las {time}',
    ar: 'تم التأكيد عند {time}',
  },
  skipped: { en: 'No check-in', fr: 'Aucun pointage', es: 'Sin confirmación', ar: 'دون تأكيد' },
  relayedBy: {
    en: '{name}, for the travellers',
    fr: '{name}, pour les voyageurs',
    es: '{name}, en nombre de los viajeros',
    ar: '{name}، نيابة عن المسافرين',
  },
  incidents: {
    en: 'Incidents along the route',
    fr: 'Incidents le long du trajet',
    es: 'Incidentes en la ruta',
    ar: 'حوادث على طول المسار',
  },
  noIncidents: {
    en: 'None is on record.',
    fr: 'Aucun n’est enregistré.',
    es: 'No consta ninguno.',
    ar: 'لا توجد حوادث مسجّلة.',
  },
  noPositions: {
    en: 'No waypoint has a position, so the route cannot be checked.',
    fr: 'Aucune étape n’a de position : le trajet ne peut pas être vérifié.',
    es: 'Ninguna parada tiene posición, así que no se puede revisar la ruta.',
    ar: 'لا موقع لأي محطة، فلا يمكن فحص المسار.',
  },
  corridor: {
    en: 'Verified in the last {days} days, within {radiusKm} km of straight lines between the waypoints that have a position. The real road may run elsewhere.',
    fr: 'Vérifiés ces {days} derniers jours, à moins de {radiusKm} km des lignes droites entre les étapes localisées. La vraie route peut passer ailleurs.',
    es: 'Verificados en los últimos {days} días, a menos de {radiusKm} km de las líneas rectas entre las paradas con posición. La carretera real puede ir por otro lado.',
    ar: 'حوادث مؤكدة خلال آخر {days} يومًا، ضمن {radiusKm} كم من الخطوط المستقيمة بين المحطات المحددة الموقع. قد يمر الطريق الفعلي بمكان آخر.',
  },
});

/** By the action of a log entry. */
export const LOG_MESSAGES = defineMessages({
  approve: { en: 'Approved', fr: 'Approuvé', es: 'Aprobado', ar: 'تمت الموافقة' },
  depart: { en: 'Left {name}', fr: 'Départ de {name}', es: 'Salida de {name}', ar: 'غادروا {name}' },
  check_in: {
    en: 'Checked in at {name}',
    fr: 'Pointage à {name}',
    es: 'Llegada a {name}',
    ar: 'تم التأكيد في {name}',
  },
  delay: {
    en: 'Delayed by {duration}',
    fr: 'Retard de {duration}',
    es: 'Retraso de {duration}',
    ar: 'تأخير {duration}',
  },
  resume: {
    en: 'Alarm closed. The journey stays watched',
    fr: 'Alarme close. Le trajet reste surveillé',
    es: 'Alarma cerrada. El viaje sigue vigilado',
    ar: 'أُغلق الإنذار. تبقى الرحلة تحت المراقبة',
  },
  finish: { en: 'Finished', fr: 'Terminé', es: 'Terminado', ar: 'انتهت' },
  cancel: { en: 'Cancelled', fr: 'Annulé', es: 'Cancelado', ar: 'أُلغيت' },
});

/** If its code cannot be verified, a person reads these words. */
export const journeyTextMessages = defineMessages({
  report: {
    en: '{name} reports on the journey {title}.',
    fr: '{name} donne des nouvelles du trajet {title}.',
    es: '{name} informa del viaje {title}.',
    ar: '{name} يبلغ عن الرحلة {title}.',
  },
  unsentPlan: {
    en: '{name} is travelling, and the app could not send the plan: {route}',
    fr: '{name} est en route, et l’application n’a pas pu envoyer le plan : {route}',
    es: '{name} está de viaje y la aplicación no pudo enviar el plan: {route}',
    ar: '{name} في رحلة، ولم يتمكن التطبيق من إرسال الخطة: {route}',
  },
});
