import { useEffect } from 'react';

import { useSystemUi } from '../standIns/systemUi';

const NOTIFICATION_DURATION_MS = 5000;
const PREVIEW_LENGTH = 600;

/** Draws the simulated OS's notifications, prompts and share sheet. */
export function SystemOverlay() {
  const { prompt, notification, sharedFile } = useSystemUi();

  useEffect(() => {
    if (!notification) return undefined;
    const timeoutId = setTimeout(
      () => useSystemUi.setState({ notification: null }),
      NOTIFICATION_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [notification]);

  return (
    <>
      {notification && (
        <div className="system notification" role="status" aria-label="Notification">
          <small>Daymark · now</small>
          <strong>{notification.title}</strong>
          {notification.body}
        </div>
      )}
      {prompt && (
        <div className="scrim">
          <div className="system prompt" role="dialog" aria-label="System prompt">
            <strong>{prompt.title}</strong>
            {prompt.choices.map(({ label, select }) => (
              <button key={label} onClick={select}>
                {label}
              </button>
            ))}
          </div>
        </div>
      )}
      {sharedFile && (
        <div className="scrim">
          <div className="system share-sheet" role="dialog" aria-label="Share sheet">
            <strong>{sharedFile.fileName}</strong>
            {sharedFile.text === undefined ? (
              <img src={sharedFile.url} alt={sharedFile.fileName} />
            ) : (
              <pre>{sharedFile.text.slice(0, PREVIEW_LENGTH)}</pre>
            )}
            <a href={sharedFile.url} download={sharedFile.fileName}>
              Save to Files
            </a>
            <button onClick={sharedFile.close}>Close</button>
          </div>
        </div>
      )}
    </>
  );
}
