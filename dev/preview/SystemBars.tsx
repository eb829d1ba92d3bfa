import type { CSSProperties, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { PhoneModel } from './phoneModels';

/** Draws a status bar and a home indicator above everything, modals included. */
export function SystemBars({ model }: { model: PhoneModel }): ReactNode {
  const hasHomeIndicator = model.bottomInset > 0;
  const statusBarStyle = hasHomeIndicator
    ? styles.tallStatusBar
    : styles.shortStatusBar;

  return createPortal(
    <div aria-hidden id="system-bars" style={styles.overlay}>
      <div
        style={{
          ...styles.statusBar,
          ...statusBarStyle,
          height: model.topInset,
        }}
      >
        <span>9:41</span>
        <svg width="4.7em" viewBox="0 0 76 13" fill="currentColor">
          <path
            d="M1.5 9v2.5M6.5 7v4.5M11.5 4.5v7M16.5 2v9.5"
            stroke="currentColor"
            strokeWidth="3"
            strokeLinecap="round"
          />
          <path
            d="M26 4.5a10.5 10.5 0 0 1 14 0M29 7.8a6 6 0 0 1 8 0M33 11.3v.1"
            fill="none"
            stroke="currentColor"
            strokeWidth="2.2"
            strokeLinecap="round"
          />
          <rect
            x="48.5"
            y="0.5"
            width="23"
            height="12"
            rx="3.5"
            fill="none"
            stroke="currentColor"
            opacity="0.5"
          />
          <rect x="50.5" y="2.5" width="19" height="8" rx="2" />
          <rect x="73" y="4.5" width="1.5" height="4" rx="0.75" opacity="0.5" />
        </svg>
      </div>
      {hasHomeIndicator && <div style={styles.homeIndicator} />}
    </div>,
    document.body,
  );
}

const styles = {
  overlay: {
    position: 'fixed',
    inset: 0,
    zIndex: 10_000,
    color: 'white',
    pointerEvents: 'none',
  },
  statusBar: {
    display: 'flex',
    boxSizing: 'border-box',
    alignItems: 'center',
    justifyContent: 'space-between',
    fontFamily: 'Inter-SemiBold',
  },
  tallStatusBar: { padding: '8px 26px 0 44px', fontSize: 16 },
  shortStatusBar: { padding: '0 8px', fontSize: 12 },
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    left: 'calc(50% - 67px)',
    width: 134,
    height: 5,
    borderRadius: 3,
    background: 'white',
  },
} satisfies Record<string, CSSProperties>;
