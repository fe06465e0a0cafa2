import type { Message } from '../i18n';

/** The categories that a new organization starts with. */
export const BUILT_IN_CATEGORIES = {
  armedClash: {
    name: { en: 'Armed clash', fr: 'Affrontement armé', es: 'Enfrentamiento armado', ar: 'اشتباك مسلح' },
    definition: {
      en: 'Fighting between armed parties, including shelling and air strikes.',
      fr: 'Combats entre parties armées, y compris bombardements et frappes aériennes.',
      es: 'Combates entre partes armadas, incluidos bombardeos y ataques aéreos.',
      ar: 'قتال بين أطراف مسلحة، بما فيه القصف والغارات الجوية.',
    },
  },
  attackOnCivilians: {
    name: {
      en: 'Attack on civilians',
      fr: 'Attaque contre des civils',
      es: 'Ataque contra civiles',
      ar: 'هجوم على مدنيين',
    },
    definition: {
      en: 'Deliberate violence against unarmed people, including staff.',
      fr: 'Violence délibérée contre des personnes non armées, y compris le personnel.',
      es: 'Violencia deliberada contra personas desarmadas, incluido el personal.',
      ar: 'عنف متعمد ضد أشخاص عُزّل، بمن فيهم الموظفون.',
    },
  },
  explosion: {
    name: { en: 'Explosive hazard', fr: 'Engin explosif', es: 'Artefacto explosivo', ar: 'خطر متفجرات' },
    definition: {
      en: 'A bomb, mine or unexploded ordnance, whether it went off or was found.',
      fr: 'Bombe, mine ou munition non explosée, qu’elle ait sauté ou été découverte.',
      es: 'Bomba, mina o munición sin detonar, haya estallado o se haya encontrado.',
      ar: 'قنبلة أو لغم أو ذخيرة غير منفجرة، سواء انفجرت أم عُثر عليها.',
    },
  },
  abduction: {
    name: {
      en: 'Abduction or detention',
      fr: 'Enlèvement ou détention',
      es: 'Secuestro o detención',
      ar: 'اختطاف أو احتجاز',
    },
    definition: {
      en: 'Someone is taken or held against their will, including by authorities.',
      fr: 'Une personne est emmenée ou retenue contre son gré, y compris par les autorités.',
      es: 'Alguien es llevado o retenido contra su voluntad, incluso por las autoridades.',
      ar: 'اقتياد شخص أو احتجازه رغمًا عنه، ولو من السلطات.',
    },
  },
  crime: {
    name: { en: 'Robbery or theft', fr: 'Braquage ou vol', es: 'Robo o hurto', ar: 'سطو أو سرقة' },
    definition: {
      en: 'Property taken by force, threat or stealth, including carjacking and looting.',
      fr: 'Biens pris par la force, la menace ou la ruse, y compris vol de véhicule et pillage.',
      es: 'Bienes sustraídos con fuerza, amenaza o sigilo, incluidos el robo de vehículos y el saqueo.',
      ar: 'أخذ ممتلكات بالقوة أو التهديد أو الخفية، بما فيه خطف السيارات والنهب.',
    },
  },
  threat: {
    name: {
      en: 'Threat or harassment',
      fr: 'Menace ou harcèlement',
      es: 'Amenaza o acoso',
      ar: 'تهديد أو مضايقة',
    },
    definition: {
      en: 'Intimidation, abuse or surveillance without physical harm.',
      fr: 'Intimidation, insultes ou surveillance, sans atteinte physique.',
      es: 'Intimidación, insultos o vigilancia sin daño físico.',
      ar: 'ترهيب أو إساءة أو مراقبة دون أذى جسدي.',
    },
  },
  unrest: {
    name: {
      en: 'Protest or unrest',
      fr: 'Manifestation ou troubles',
      es: 'Protesta o disturbios',
      ar: 'احتجاج أو اضطرابات',
    },
    definition: {
      en: 'A demonstration, strike or riot that affects safety or movement.',
      fr: 'Manifestation, grève ou émeute qui touche la sécurité ou les déplacements.',
      es: 'Manifestación, huelga o disturbio que afecta a la seguridad o a los desplazamientos.',
      ar: 'مظاهرة أو إضراب أو شغب يؤثر في السلامة أو التنقل.',
    },
  },
  access: {
    name: {
      en: 'Checkpoint or blocked route',
      fr: 'Barrage ou route bloquée',
      es: 'Retén o ruta bloqueada',
      ar: 'نقطة تفتيش أو طريق مغلق',
    },
    definition: {
      en: 'A checkpoint, curfew or obstacle that restricts travel.',
      fr: 'Point de contrôle, couvre-feu ou obstacle qui limite les déplacements.',
      es: 'Retén, toque de queda u obstáculo que limita los desplazamientos.',
      ar: 'نقطة تفتيش أو حظر تجول أو عائق يقيّد التنقل.',
    },
  },
  accident: {
    name: { en: 'Accident', fr: 'Accident', es: 'Accidente', ar: 'حادث عرضي' },
    definition: {
      en: 'A road or workplace accident, or a near miss.',
      fr: 'Accident de la route ou du travail, ou accident évité de peu.',
      es: 'Accidente de tráfico o de trabajo, o uno evitado por poco.',
      ar: 'حادث سير أو عمل، أو حادث كاد يقع.',
    },
  },
  naturalHazard: {
    name: { en: 'Natural hazard', fr: 'Risque naturel', es: 'Peligro natural', ar: 'خطر طبيعي' },
    definition: {
      en: 'An earthquake, flood, storm, wildfire, landslide or extreme weather.',
      fr: 'Séisme, inondation, tempête, feu de forêt, glissement de terrain ou météo extrême.',
      es: 'Terremoto, inundación, tormenta, incendio forestal, deslizamiento o tiempo extremo.',
      ar: 'زلزال أو فيضان أو عاصفة أو حريق غابات أو انهيار أرضي أو طقس متطرف.',
    },
  },
  health: {
    name: { en: 'Health hazard', fr: 'Risque sanitaire', es: 'Peligro sanitario', ar: 'خطر صحي' },
    definition: {
      en: 'An outbreak, contamination or medical emergency.',
      fr: 'Épidémie, contamination ou urgence médicale.',
      es: 'Brote, contaminación o urgencia médica.',
      ar: 'تفشي مرض أو تلوث أو حالة طبية طارئة.',
    },
  },
  other: {
    name: { en: 'Other', fr: 'Autre', es: 'Otro', ar: 'أخرى' },
    definition: {
      en: 'Anything else that affects the safety of staff.',
      fr: 'Tout autre fait qui touche la sécurité du personnel.',
      es: 'Cualquier otro hecho que afecte a la seguridad del personal.',
      ar: 'أي أمر آخر يمس سلامة الموظفين.',
    },
  },
} satisfies Record<string, { name: Message; definition: Message }>;
