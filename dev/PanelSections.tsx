import type { ReactNode } from 'react';
import { MemoryCardSection } from './platform/backup-directories';
import { CameraSection } from './platform/camera';
import { ContactsSection } from './platform/contacts';
import { MailSection } from './platform/mail';

/** One section for each stand-in that has something to show or control. */
export function PanelSections(): ReactNode {
  return (
    <>
      <CameraSection />
      <ContactsSection />
      <MailSection />
      <MemoryCardSection />
    </>
  );
}
