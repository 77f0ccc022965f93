import './notifications.css';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { LocalNotification } from '../../../src/device/notifications';
import type { Phone } from '../../fakes/phone';
import { AppIcon } from '../AppIcon';

const BANNER_DURATION_MS = 5000;

interface NotificationCardProps {
  content: { title: string; body: string };
  onPress: () => void;
}

function NotificationCard({ content, onPress }: NotificationCardProps) {
  return (
    <button className="notification" onClick={onPress}>
      <AppIcon size={38} />
      <span>
        <strong>{content.title}</strong> {content.body}
      </span>
    </button>
  );
}

function useBanner(phone: Phone): LocalNotification | undefined {
  const [banner, setBanner] = useState<LocalNotification>();
  useEffect(
    () =>
      phone.subscribe((state, previousState) => {
        const newest = state.notifications.at(-1);
        if (newest && !newest.isSilent && !previousState.notifications.includes(newest)) {
          setBanner(newest);
        }
      }),
    [phone],
  );
  useEffect(() => {
    const timer = setTimeout(() => setBanner(undefined), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);
  return banner;
}

/** The banner of a new notification, and the tray that a click on the status bar opens. */
export function NotificationLayer({ phone }: { phone: Phone }) {
  const notifications = useStore(phone, state => state.notifications);
  const serviceNotice = useStore(phone, state => state.foregroundServiceNotice);
  const banner = useBanner(phone);
  const [isTrayOpen, setIsTrayOpen] = useState(false);
  const closeTray = () => setIsTrayOpen(false);

  function renderCard(notification: LocalNotification) {
    const { id } = notification;
    return (
      <NotificationCard
        key={id}
        content={notification}
        onPress={() => phone.pressNotification(id)}
      />
    );
  }

  return (
    <>
      {isTrayOpen && (
        <section className="tray" aria-label="Notification tray" onClick={closeTray}>
          {notifications.toReversed().map(renderCard)}
          {serviceNotice && <NotificationCard content={serviceNotice} onPress={closeTray} />}
          {notifications.length === 0 && <p>No new notifications</p>}
          <a className="button narrow-only" href="#controls">
            Preview controls
          </a>
        </section>
      )}
      {!isTrayOpen && banner && notifications.includes(banner) && (
        <section className="banner" aria-label="Notification banner">
          {renderCard(banner)}
        </section>
      )}
      <button
        className="tray-handle"
        aria-label="Notification tray"
        aria-expanded={isTrayOpen}
        onClick={() => setIsTrayOpen(!isTrayOpen)}
      />
    </>
  );
}
