import { useControls } from '../controls.js';

export default function OpenedLinks() {
  const { opened } = useControls();
  return (
    <section>
      <h2>Links opened</h2>
      {opened.length === 0 && <p>Calls, directions and shares show up here.</p>}
      {opened.map((text, index) => (
        <p key={index}>{text}</p>
      ))}
    </section>
  );
}
