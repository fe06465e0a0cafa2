import { defineMessages } from '@safety/core/i18n';

/** Names of queued writes, by action. */
export const WRITE_NAMES = defineMessages({
  start: {
    en: 'Start safety timer',
    fr: 'Lancer un minuteur de sécurité',
    es: 'Iniciar temporizador de seguridad',
    ar: 'بدء مؤقت السلامة',
  },
  check_in: {
    en: 'Timer check-in',
    fr: 'Pointage du minuteur',
    es: 'Confirmación del temporizador',
    ar: 'تأكيد السلامة للمؤقت',
  },
  extend: {
    en: 'Timer extension',
    fr: 'Prolongation du minuteur',
    es: 'Ampliación del temporizador',
    ar: 'تمديد المؤقت',
  },
  cancel: { en: 'Cancel timer', fr: 'Annuler le minuteur', es: 'Cancelar temporizador', ar: 'إلغاء المؤقت' },
  finish: {
    en: 'End check-ins',
    fr: 'Terminer les pointages',
    es: 'Terminar confirmaciones',
    ar: 'إنهاء التأكيدات',
  },
});

export const messages = defineMessages({
  safetyTimer: {
    en: 'Safety timer',
    fr: 'Minuteur de sécurité',
    es: 'Temporizador de seguridad',
    ar: 'مؤقت السلامة',
  },
  startHint: {
    en: 'If you don’t check in on time, your team is alerted.',
    fr: 'Si vous ne pointez pas à temps, votre équipe est alertée.',
    es: 'Si no confirma a tiempo, se alerta a su equipo.',
    ar: 'إذا لم تؤكد سلامتك في الموعد فسيتم تنبيه فريقك.',
  },
  task: { en: 'Task', fr: 'Tâche', es: 'Tarea', ar: 'المهمة' },
  taskHint: {
    en: 'What you are doing and where, so that people can find you.',
    fr: 'Ce que vous faites et où, pour que l’on puisse vous trouver.',
    es: 'Qué va a hacer y dónde, para que puedan encontrarle.',
    ar: 'ماذا تفعل وأين، ليتمكنوا من العثور عليك.',
  },
  taskRequired: {
    en: 'Describe your task.',
    fr: 'Décrivez votre tâche.',
    es: 'Describa su tarea.',
    ar: 'صِف مهمتك.',
  },
  minutes: {
    en: 'Duration in minutes',
    fr: 'Durée en minutes',
    es: 'Duración en minutos',
    ar: 'المدة بالدقائق',
  },
  presets: { en: 'Common durations', fr: 'Durées courantes', es: 'Duraciones habituales', ar: 'مدد شائعة' },
  minutesRange: {
    en: 'Enter {min} to {max} minutes.',
    fr: 'Saisissez de {min} à {max} minutes.',
    es: 'Introduzca de {min} a {max} minutos.',
    ar: 'أدخل من {min} إلى {max} دقيقة.',
  },
  repeats: {
    en: 'Repeating check-ins',
    fr: 'Pointages répétés',
    es: 'Confirmaciones periódicas',
    ar: 'تأكيدات متكررة',
  },
  repeatsHint: {
    en: 'For a shift or journey. Each check-in starts the next interval.',
    fr: 'Pour un service ou un trajet. Chaque pointage lance l’intervalle suivant.',
    es: 'Para un turno o un viaje. Cada confirmación inicia el siguiente intervalo.',
    ar: 'لمناوبة أو رحلة. كل تأكيد يبدأ الفترة التالية.',
  },
  repeatsEvery: {
    en: 'Check-in every {duration}',
    fr: 'Pointage toutes les {duration}',
    es: 'Confirmación cada {duration}',
    ar: 'تأكيد كل {duration}',
  },
  start: { en: 'Start timer', fr: 'Lancer le minuteur', es: 'Iniciar temporizador', ar: 'بدء المؤقت' },
  timeLeft: { en: 'Time left', fr: 'Temps restant', es: 'Tiempo restante', ar: 'الوقت المتبقي' },
  overdueBy: { en: 'Overdue by', fr: 'Retard', es: 'Retraso', ar: 'مدة التأخير' },
  dueAt: { en: 'Due at {time}', fr: 'Échéance à {time}', es: 'Vence a las {time}', ar: 'الموعد {time}' },
  checkIn: { en: 'I’m safe', fr: 'Je suis en sécurité', es: 'Estoy a salvo', ar: 'أنا بأمان' },
  extend: { en: 'Extend', fr: 'Prolonger', es: 'Ampliar', ar: 'تمديد' },
  extensionsLeft: {
    en: 'Extend adds {duration}. {count} of {max} left.',
    fr: 'Prolonger ajoute {duration}. Il en reste {count} sur {max}.',
    es: 'Ampliar añade {duration}. Quedan {count} de {max}.',
    ar: 'يضيف التمديد {duration}. المتبقي {count} من {max}.',
  },
  noExtensionsLeft: {
    en: 'No extensions left. A new timer takes over with no gap.',
    fr: 'Plus de prolongation possible. Un nouveau minuteur prend le relais sans interruption.',
    es: 'No quedan ampliaciones. Un nuevo temporizador toma el relevo sin interrupción.',
    ar: 'لم يتبقَّ أي تمديد. يبدأ مؤقت جديد دون انقطاع.',
  },
  tooLateToExtend: {
    en: 'Too late to extend. A new timer ends the alarm and takes over.',
    fr: 'Trop tard pour prolonger. Un nouveau minuteur clôt l’alarme et prend le relais.',
    es: 'Demasiado tarde para ampliar. Un temporizador nuevo termina la alarma y toma el relevo.',
    ar: 'فات وقت التمديد. المؤقت الجديد ينهي الإنذار ويحل محله.',
  },
  writeRefused: {
    en: 'A change to your timer was refused',
    fr: 'Une modification de votre minuteur a été refusée',
    es: 'Se rechazó un cambio en su temporizador',
    ar: 'تم رفض تغيير على مؤقتك',
  },
  writeRefusedHint: {
    en: 'Open the app to see which timer is running.',
    fr: 'Ouvrez l’application pour voir quel minuteur est en cours.',
    es: 'Abra la aplicación para ver qué temporizador está en marcha.',
    ar: 'افتح التطبيق لمعرفة المؤقت الجاري.',
  },
  checkInReceived: {
    en: 'Check-in received',
    fr: 'Pointage reçu',
    es: 'Confirmación recibida',
    ar: 'تم استلام تأكيد السلامة',
  },
  newTimer: { en: 'New timer', fr: 'Nouveau minuteur', es: 'Nuevo temporizador', ar: 'مؤقت جديد' },
  startNewTimer: {
    en: 'Check in and start new timer',
    fr: 'Pointer et lancer le nouveau minuteur',
    es: 'Confirmar e iniciar nuevo temporizador',
    ar: 'تأكيد السلامة وبدء مؤقت جديد',
  },
  endTitle: {
    en: 'Stop this timer?',
    fr: 'Arrêter ce minuteur ?',
    es: '¿Detener este temporizador?',
    ar: 'هل تريد إيقاف هذا المؤقت؟',
  },
  endHint: {
    en: 'Nobody will be waiting for your check-in.',
    fr: 'Personne n’attendra plus votre pointage.',
    es: 'Nadie esperará su confirmación.',
    ar: 'لن ينتظر أحد تأكيد سلامتك.',
  },
  keepRunning: {
    en: 'Keep running',
    fr: 'Laisser tourner',
    es: 'Mantener en marcha',
    ar: 'إبقاؤه قيد التشغيل',
  },
  reminderTitle: {
    en: 'Safety timer due at {time}',
    fr: 'Minuteur de sécurité : échéance à {time}',
    es: 'El temporizador de seguridad vence a las {time}',
    ar: 'موعد مؤقت السلامة {time}',
  },
  signOutWarning: {
    en: 'Your safety timer keeps running. If you don’t check in, your team is alerted.',
    fr: 'Votre minuteur de sécurité continue. Sans pointage, votre équipe sera alertée.',
    es: 'Su temporizador de seguridad sigue en marcha. Si no confirma, se alertará a su equipo.',
    ar: 'سيستمر مؤقت السلامة. إذا لم تؤكد سلامتك فسيتم تنبيه فريقك.',
  },
});
