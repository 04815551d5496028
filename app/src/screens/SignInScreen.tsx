import type { CodeDelivery } from '@meeting/core';
import { useState, type ReactNode } from 'react';
import { CodeStep } from '@/components/signIn/CodeStep';
import { EmailStep } from '@/components/signIn/EmailStep';
import { MagicLinkStep } from '@/components/signIn/MagicLinkStep';
import { useLinks } from '@/stores/links';
import { useSession } from '@/stores/session';

export function SignInScreen(): ReactNode {
  const token = useLinks((links) => links.signInToken);
  const [email, setEmail] = useState('');
  const serverUrl = useSession((session) => session.serverUrl);
  const [sent, setSent] = useState<{ delivery: CodeDelivery; serverUrl: string } | null>(null);

  if (token) return <MagicLinkStep token={token} />;
  // An invite to another server returns to the step that shows its address.
  if (sent?.serverUrl === serverUrl) {
    return <CodeStep email={email} delivery={sent.delivery} onBack={() => setSent(null)} />;
  }
  return (
    <EmailStep
      initialEmail={email}
      onSent={(address, delivery) => {
        setEmail(address);
        setSent({ delivery, serverUrl: useSession.getState().serverUrl });
      }}
    />
  );
}
