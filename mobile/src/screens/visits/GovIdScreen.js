import {usePerson} from '@portico/client/session';
import {useState} from 'react';
import {GovIdForm} from './GovIdForm.js';
import {GovIdStatus} from './GovIdStatus.js';

export function GovIdScreen({route}) {
  const {govId} = usePerson();
  const [isScanning, setIsScanning] = useState(route.params?.view === 'form');

  if (!govId || isScanning) return <GovIdForm onSubmitted={() => setIsScanning(false)} />;
  return <GovIdStatus govId={govId} onScan={() => setIsScanning(true)} />;
}
