const listFileNames = files =>
  files.map(({ path }) => path.split('/').at(-1)).join('\n');

export function OutboxLog({ simulator: { outbox, bluetooth } }) {
  const entriesByTitle = {
    Spoken: outbox.speech,
    Emailed: outbox.mail.map(
      ({ recipient, subject, body, attachments }) =>
        `To: ${recipient}\nSubject: ${subject}\n\n${body}\n\n${listFileNames(
          attachments,
        )}`,
    ),
    Shared: outbox.shares.map(
      ({ files, message = '' }) => `${listFileNames(files)}\n${message}`,
    ),
    'Added to the calendar': outbox.calendarEvents.map(
      ({ startDate, title }) => `${startDate.toDateString()}: ${title}`,
    ),
    Printed: bluetooth.printedLabels,
  };

  return (
    <fieldset>
      <legend>Output</legend>
      {Object.entries(entriesByTitle).map(([title, entries]) => (
        <details key={title}>
          <summary>
            {title} ({entries.length})
          </summary>
          {entries.map((entry, index) => (
            <pre key={index}>{entry}</pre>
          ))}
        </details>
      ))}
    </fieldset>
  );
}
