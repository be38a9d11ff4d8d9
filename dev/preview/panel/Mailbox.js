import { usePolledList } from './usePolledList.js';

const VISIBLE_MESSAGE_COUNT = 3;

export default function Mailbox() {
  const messages = usePolledList('/dev/mailbox');
  return (
    <section>
      <h2>Mailbox</h2>
      {messages.length === 0 && <p>E-mailed codes show up here.</p>}
      {messages
        .slice(0, VISIBLE_MESSAGE_COUNT)
        .map(({ to, subject, text }, index) => (
          <p key={index} title={text}>
            <strong>{subject}</strong>
            <br />
            {to}
          </p>
        ))}
    </section>
  );
}
