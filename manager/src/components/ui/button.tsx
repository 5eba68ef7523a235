import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';
import { Link, type LinkProps } from 'react-router';

const variantClasses = {
  primary: 'border-transparent bg-accent text-on-accent hover:brightness-110',
  secondary: 'border-outline bg-surface text-foreground hover:bg-inset',
  danger: 'border-transparent bg-danger-fill text-on-accent hover:brightness-110',
  ghost: 'border-transparent text-foreground hover:bg-foreground/5',
};

type ButtonVariant = keyof typeof variantClasses;

export function getButtonClasses(variant: ButtonVariant, isIconOnly = false): string {
  return clsx(
    'inline-flex min-h-11 shrink-0 items-center justify-center gap-2 whitespace-nowrap rounded-[10px]',
    'border text-label font-semibold transition active:brightness-95',
    'disabled:pointer-events-none disabled:opacity-50',
    isIconOnly ? 'w-11' : 'px-4',
    variantClasses[variant],
  );
}

interface ButtonProps extends ComponentProps<'button'> {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores clicks. The button keeps the focus, unlike a disabled one. */
  isPending?: boolean;
}

export function Button({
  variant = 'secondary',
  icon: Icon,
  isPending = false,
  className,
  children,
  onClick,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      aria-disabled={isPending || undefined}
      className={clsx(getButtonClasses(variant), className)}
      onClick={isPending ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {isPending ? <LoaderCircle size={18} className="animate-spin" /> : null}
      {Icon && !isPending ? <Icon size={18} /> : null}
      {children}
    </button>
  );
}

interface IconButtonProps extends Omit<ComponentProps<'button'>, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: ButtonVariant;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'ghost',
  className,
  ...props
}: IconButtonProps) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(getButtonClasses(variant, true), className)}
      {...props}
    >
      <Icon size={20} />
    </button>
  );
}

interface ButtonLinkProps extends LinkProps {
  variant?: ButtonVariant;
  icon?: LucideIcon;
}

export function ButtonLink({
  variant = 'secondary',
  icon: Icon,
  className,
  children,
  ...props
}: ButtonLinkProps) {
  return (
    <Link className={clsx(getButtonClasses(variant), className)} {...props}>
      {Icon ? <Icon size={18} /> : null}
      {children}
    </Link>
  );
}
