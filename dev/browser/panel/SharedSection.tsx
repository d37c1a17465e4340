import { useStore } from 'zustand';
import { downloadFile } from '../platform/files';
import { Section, type DeviceSectionProps } from './Section';

export function SharedSection({ device }: Pick<DeviceSectionProps, 'device'>) {
  const { sharedTexts, sharedFiles } = useStore(device.store);
  return (
    <Section title="Share sheet" emptyText="Text and files that the app shares appear here.">
      {sharedTexts
        .map((text, index) => (
          <p key={index} className="shared-text">
            {text}
          </p>
        ))
        .reverse()}
      {sharedFiles
        .map((file, index) => (
          <button key={index} className="row" onClick={() => downloadFile(file)}>
            <strong>{file.name}</strong>
            <span className="chip">Download</span>
          </button>
        ))
        .reverse()}
    </Section>
  );
}
