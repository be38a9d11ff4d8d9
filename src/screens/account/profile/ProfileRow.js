import ListRow from '../../../components/ListRow';
import ThemedText from '../../../components/ThemedText';

/** A `ListRow` with an optional trailing `value`, such as a count. */
export default function ProfileRow({ value, ...props }) {
  return (
    <ListRow
      titleVariant="strong"
      trailing={value ? <ThemedText color="muted">{value}</ThemedText> : null}
      {...props}
    />
  );
}
