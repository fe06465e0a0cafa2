import { SMS_REPORTS_PATH, type SmsGateway } from './records';

export interface GatewayPreset {
  /** Its words in capitals stand for the admin's own values. */
  gateway: SmsGateway;
  advice?: string;
}

const FORM_POST = { method: 'POST', bodyFormat: 'form', headers: [] } satisfies Partial<SmsGateway>;
const JSON_POST = { ...FORM_POST, bodyFormat: 'json' } satisfies Partial<SmsGateway>;
/** Kannel's mask for delivered, failed and rejected. */
const KANNEL_FINAL_REPORTS = 1 + 2 + 16;

/** `serverUrl` is where the gateway can reach this server, for its delivery reports. */
export function getGatewayPresets(serverUrl: string): Record<string, GatewayPreset> {
  const reportUrl = `${encodeURIComponent(`${serverUrl}${SMS_REPORTS_PATH}/`)}{id}`;
  return {
    Twilio: {
      gateway: {
        ...FORM_POST,
        url: 'https://ACCOUNT_SID:AUTH_TOKEN@api.twilio.com/2010-04-01/Accounts/ACCOUNT_SID/Messages.json',
        body: `From=%2BSENDER_DIGITS&To={to}&Body={text}&StatusCallback=${reportUrl}`,
      },
      advice:
        'By default Twilio unsubscribes whoever texts END. Remove END from your opt-out keywords, or have people text FIN.',
    },
    Vonage: {
      gateway: {
        ...FORM_POST,
        url: 'https://rest.nexmo.com/sms/json',
        body: 'api_key=API_KEY&api_secret=API_SECRET&from=SENDER&type=unicode&to={to}&text={text}',
      },
    },
    'Africa’s Talking': {
      gateway: {
        ...FORM_POST,
        url: 'https://api.africastalking.com/version1/messaging',
        headers: [
          { name: 'apiKey', value: 'API_KEY' },
          { name: 'Accept', value: 'application/json' },
        ],
        body: 'username=USERNAME&from=SENDER&to={to}&message={text}',
      },
    },
    Infobip: {
      gateway: {
        ...JSON_POST,
        url: 'https://SUBDOMAIN.api.infobip.com/sms/2/text/advanced',
        headers: [{ name: 'Authorization', value: 'App API_KEY' }],
        body: '{"messages": [{"from": "SENDER", "destinations": [{"to": "{to}"}], "text": "{text}"}]}',
      },
    },
    Kannel: {
      gateway: {
        ...FORM_POST,
        method: 'GET',
        url:
          'http://127.0.0.1:13013/cgi-bin/sendsms?username=USERNAME&password=PASSWORD&charset=UTF-8&coding=2&to={to}&text={text}' +
          `&dlr-mask=${KANNEL_FINAL_REPORTS}&dlr-url=${reportUrl}${encodeURIComponent('?status=%d')}`,
        body: '',
      },
      advice: 'Whoever runs the server must allow Kannel’s address in ALLOWED_PRIVATE_RANGES.',
    },
    'SMS Gateway for Android': {
      gateway: {
        ...JSON_POST,
        url: 'http://USERNAME:PASSWORD@PHONE-ADDRESS:8080/message',
        body: '{"message": "{text}", "phoneNumbers": ["{to}"]}',
      },
      advice: 'Whoever runs the server must allow the phone’s address in ALLOWED_PRIVATE_RANGES.',
    },
  };
}
