import logo from '../../../assets/art/mark.svg';
import OpenedLinks from './OpenedLinks.js';
import PhoneSettings from './PhoneSettings.js';
import './panel.css';

export default function Panel() {
  return (
    <>
      <header>
        <img src={logo} alt="" width="36" />
        Civar preview
      </header>
      <PhoneSettings />
      <OpenedLinks />
    </>
  );
}
