import type { CodeDelivery } from '@meeting/core';
import { useState, type ReactNode } from 'react';
import { CodeStep } from '@/components/signIn/CodeStep';
import { EmailStep } from '@/components/signIn/EmailStep';
import { MagicLinkStep } from '@/components/signIn/MagicLinkStep';
import { useLinks } from '@/stores/links';

export function SignInScreen(): ReactNode {
  const token = useLinks((links) => links.signInToken);
  const [email, setEmail] = useState('');
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);

  if (token) return <MagicLinkStep token={token} />;
  if (delivery)
    return <CodeStep email={email} delivery={delivery} onBack={() => setDelivery(null)} />;
  return (
    <EmailStep
      initialEmail={email}
      onSent={(address, sentBy) => {
        setEmail(address);
        setDelivery(sentBy);
      }}
    />
  );
}
