import { Page } from '~/views/components/page';

export function ImportReportScene() {
  return <Page>{null}</Page>;
}
