export const PROFILE_PATH = '/me/emergency-profile';

export const PROFILE = {
  callSign: 'Kilo 4',
  bloodGroup: 'O-',
  medicalNotes: 'Allergic to penicillin',
  otherNumbers: ['+8821 6000 0001'],
  contacts: [{ name: 'Joy Worker', relation: 'Sister', phone: '+254 711 000002' }],
};
