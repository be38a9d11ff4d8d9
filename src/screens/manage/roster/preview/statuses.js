export const STATUS_STYLES = {
  matched: { tone: 'ok', icon: 'check' },
  needs_choice: { tone: 'warn', icon: 'help-circle-outline' },
  overlap: { tone: 'bad', icon: 'alert-circle-outline' },
  invalid: { tone: 'bad', icon: 'close-circle-outline' },
  exists: { tone: 'info', icon: 'check-all' },
  skipped: { tone: 'muted', icon: 'minus-circle-outline' },
};

export const countByStatus = (rows, status) =>
  rows.filter(row => row.status === status).length;
