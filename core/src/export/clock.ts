interface LocalTime {
  /** `yyyy-mm-dd` */
  date: string;
  /** `hh:mm` */
  time: string;
}

/** Reads instants as a wall clock in `timeZone` shows them. */
export function clockIn(timeZone: string): (instant: string) => LocalTime {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return (instant) => {
    const [month, day, year, hour, minute] = format.format(new Date(instant)).split(/\D+/);
    return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
  };
}
