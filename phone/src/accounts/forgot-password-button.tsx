import type { Api } from '@safety/client/api';
import { authEndpoints, RESET_LINK_MINUTES } from '@safety/core/accounts/endpoints';
import { defineMessages } from '@safety/core/i18n';
import { useState, type ReactNode } from 'react';
import { describeError } from '../shell/requests';
import { Banner, type BannerContent } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';

const messages = defineMessages({
  forgotPassword: {
    en: 'Forgot password?',
    fr: 'Mot de passe oublié ?',
    es: '¿Olvidó su contraseña?',
    ar: 'نسيت كلمة المرور؟',
  },
  checkEmail: {
    en: 'Check your email',
    fr: 'Consultez vos e-mails',
    es: 'Revise su correo',
    ar: 'تحقق من بريدك الإلكتروني',
  },
  checkEmailHint: {
    en: 'If this address has an account, a link is on its way. It works for {minutes} minutes. If none arrives, ask your administrator.',
    fr: 'Si cette adresse a un compte, un lien est en route. Il est valable {minutes} minutes. Sinon, contactez votre administrateur.',
    es: 'Si esta dirección tiene una cuenta, el enlace va en camino. Vale {minutes} minutos. Si no llega, consulte a su administrador.',
    ar: 'إن كان لهذا العنوان حساب، فالرابط في طريقه إليك. يصلح لمدة {minutes} دقيقة. إن لم يصل فتواصل مع المسؤول.',
  },
});

interface ForgotPasswordButtonProps {
  /** Returns null, and shows the form's errors, unless the server and email address are valid. */
  resolveAccount: () => { api: Api; email: string } | null;
}

export function ForgotPasswordButton({ resolveAccount }: ForgotPasswordButtonProps): ReactNode {
  const t = useTranslate();
  const [isBusy, setIsBusy] = useState(false);
  const [result, setResult] = useState<BannerContent | null>(null);

  async function requestLink(): Promise<void> {
    const account = resolveAccount();
    if (!account) return;
    setIsBusy(true);
    try {
      await account.api.callEndpoint(authEndpoints.requestPasswordReset, { body: { email: account.email } });
      setResult({
        tone: 'safe',
        title: t(messages.checkEmail),
        message: t(messages.checkEmailHint, { minutes: RESET_LINK_MINUTES }),
      });
    } catch (error) {
      setResult({ tone: 'danger', title: describeError(error, t) });
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <>
      {result && <Banner {...result} />}
      <Button
        variant="plain"
        label={t(messages.forgotPassword)}
        isBusy={isBusy}
        onPress={() => void requestLink()}
      />
    </>
  );
}
