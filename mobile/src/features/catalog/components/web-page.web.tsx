export function WebPage({ url, title }: { url: string; title: string }) {
  return <iframe src={url} title={title} style={{ flex: 1, width: '100%', border: 0 }} />;
}
