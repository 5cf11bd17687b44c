import {useState} from 'react';
import {CodeStep} from './CodeStep.jsx';
import {EmailStep} from './EmailStep.jsx';

export function SignInPage() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipientEmail) {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
  );
}
