// A screen has hundreds of these, and react-native-web's own take twice as long to draw and paint.
// These need neither NativeWind's JSX nor memos, which never hit: their children are always new.
/** @jsxImportSource react */
"use no memo";
import { clsx } from "clsx";
import type { ButtonHTMLAttributes, MouseEvent } from "react";
import { onLift } from "@/utils/on-lift";
import type { Elements } from "./element-types";

const LINE_LIMITS = { 1: "web:max-w-full web:truncate", 2: "web:line-clamp-2" };
const TABULAR = "web:[font-variant:tabular-nums]";

type Unknown<Props> = Exclude<keyof Props, keyof ButtonHTMLAttributes<HTMLElement>>;

/** Fails the type check for a prop that a browser doesn't know and this file doesn't translate. */
const attributes = <Props,>(props: Props & Record<Unknown<Props>, never>): Props => props;

export const Box: Elements["Box"] = ({ className, testID, accessible, ...rest }) => (
  <div className={clsx("box", className)} data-testid={testID} {...attributes(rest)} />
);

export const drawText: Elements["drawText"] = ({
  className,
  testID,
  accessible,
  numberOfLines,
  style,
  selectable,
  maxFontSizeMultiplier,
  ...rest
}) => (
  <div
    className={clsx(className, numberOfLines && LINE_LIMITS[numberOfLines], style && TABULAR)}
    data-testid={testID}
    {...attributes(rest)}
  />
);

export const drawPress: Elements["drawPress"] = ({
  className,
  testID,
  onPress,
  isEager,
  accessible = true,
  accessibilityHint,
  accessibilityValue,
  "aria-selected": isSelected,
  ...rest
}) => {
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
      aria-description={accessibilityValue?.text}
      // ARIA calls a chosen button "pressed", and phones call it "selected".
      {...{ [rest.role === "tab" ? "aria-selected" : "aria-pressed"]: isSelected }}
      onClick={press}
      {...(isEager && !rest.disabled && onLift(onPress))}
      {...attributes(rest)}
    />
  );
};

export const BarePress: Elements["BarePress"] = drawPress;
