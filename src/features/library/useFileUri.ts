import { useServices } from '../../context/ServicesContext';

export function useFileUri(fileName: string | null): string | null {
  const { fileStore } = useServices();
  return fileName === null ? null : fileStore.getUri(fileName);
}
