import markUrl from '../../../../assets/brand/mark.svg';

/** For a dark background. */
export function Logo({ nameClassName }: { nameClassName?: string }) {
  return (
    <p className="flex items-center gap-2.5 font-bold text-heading text-on-banner">
      <img src={markUrl} alt="" className="size-7" />
      <span className={nameClassName}>Sectormark</span>
    </p>
  );
}
