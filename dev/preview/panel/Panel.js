import logo from '../../../assets/art/mark.svg';
import Mailbox from './Mailbox.js';
import OpenedLinks from './OpenedLinks.js';
import PhoneSettings from './PhoneSettings.js';
import PushSimulator from './PushSimulator.js';
import TestLogins from './TestLogins.js';
import './panel.css';

export default function Panel() {
  return (
    <>
      <header>
        <img src={logo} alt="" width="36" />
        Civar preview
      </header>
      <TestLogins />
      <Mailbox />
      <PhoneSettings />
      <PushSimulator />
      <OpenedLinks />
    </>
  );
}
