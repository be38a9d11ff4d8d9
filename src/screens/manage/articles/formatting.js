export const formatDayAndTime = (instant, dates) =>
  `${dates.formatRelativeDay(dates.getDay(instant), 'shortWithYear')}, ${dates.formatTime(instant)}`;
