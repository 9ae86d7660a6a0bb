import { AppText, type AppTextProps } from '~/views/components/text';

export function AlertText(props: AppTextProps) {
  return <AppText color="onBrand" centered maxScale={1.2} {...props} />;
}
