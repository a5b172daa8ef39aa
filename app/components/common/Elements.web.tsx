// A screen has hundreds of these, and react-native-web's own take twice as long to draw and paint.
import { clsx } from "clsx";
import type { MouseEvent, ReactNode } from "react";
import type { BarePressProps, BareTextProps, BoxProps } from "./Elements";

const LINE_LIMITS = { 1: "web:max-w-full web:truncate", 2: "web:line-clamp-2" };

export function Box({ className, testID, accessible, ...rest }: BoxProps): ReactNode {
  return <div className={clsx("box", className)} data-testid={testID} {...rest} />;
}

export function BareText({
  className,
  testID,
  numberOfLines,
  style,
  selectable,
  maxFontSizeMultiplier,
  ...rest
}: BareTextProps): ReactNode {
  return (
    <div
      className={clsx(className, numberOfLines && LINE_LIMITS[numberOfLines])}
      data-testid={testID}
      style={style && { fontVariant: style.fontVariant.join(" ") }}
      {...rest}
    />
  );
}

export function BarePress({
  className,
  testID,
  onPress,
  accessible = true,
  accessibilityHint,
  ...rest
}: BarePressProps): ReactNode {
  const Tag = accessible ? "button" : "div";
  function press(click: MouseEvent): void {
    click.stopPropagation();
    onPress();
  }
  return (
    <Tag
      className={clsx("box web:cursor-pointer web:[touch-action:manipulation]", className)}
      data-testid={testID}
      title={accessibilityHint}
      onClick={press}
      {...rest}
    />
  );
}
