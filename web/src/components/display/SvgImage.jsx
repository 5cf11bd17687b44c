/** A decorative image from SVG markup. */
export function SvgImage({markup, ...imageProps}) {
  return <img src={`data:image/svg+xml,${encodeURIComponent(markup)}`} alt="" {...imageProps} />;
}
