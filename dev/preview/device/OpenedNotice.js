import { useEffect, useState } from 'react';
import { useControls } from '../controls.js';

/** Briefly shows the last link or text that the app opened or shared. */
export default function OpenedNotice() {
  const { opened } = useControls();
  const [seen, setSeen] = useState(opened);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(opened), 3000);
    return () => clearTimeout(timer);
  }, [opened]);
  return (
    opened !== seen && (
      <p className="outside">{`A phone would now open or share:\n${opened[0]}`}</p>
    )
  );
}
