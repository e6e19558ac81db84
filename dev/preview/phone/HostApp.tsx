import imageUrl from '../../sampleMedia/city-2.jpg';

interface HostAppProps {
  /** Absent while the share card covers the page. */
  onReturn?: () => void;
}

/** A mock of the browser from which a link is shared. */
export function HostApp({ onReturn }: HostAppProps) {
  return (
    <div className="layer host-app">
      <div className="host-address" aria-hidden>
        x.com
      </div>
      <span className="host-line" />
      <span className="host-line" />
      <span className="host-line" />
      <img src={imageUrl} alt="" />
      <span className="host-line" />
      <span className="host-line" />
      {onReturn && <button onClick={onReturn}>Return to Stillpost</button>}
    </div>
  );
}
