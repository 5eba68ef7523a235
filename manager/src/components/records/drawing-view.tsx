import { type Drawing, getPaintAttributes, type Shape } from '@/lib/drawing';

function ShapeView({ shape }: { shape: Shape }) {
  switch (shape.kind) {
    case 'path':
      return <path d={shape.d} transform={shape.transform} {...getPaintAttributes(shape)} />;
    case 'circle':
      return <circle cx={shape.cx} cy={shape.cy} r={shape.r} {...getPaintAttributes(shape)} />;
    case 'text':
      return (
        <text
          x={shape.x}
          y={shape.y}
          fill={shape.fill}
          fontSize={shape.fontSize}
          textAnchor={shape.anchor}
        >
          {shape.text}
        </text>
      );
  }
}

interface DrawingViewProps {
  drawing: Drawing;
  label: string;
  className: string;
}

export function DrawingView({ drawing, label, className }: DrawingViewProps) {
  return (
    <svg
      role="img"
      data-symbol
      aria-label={label}
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}
      className={`shrink-0 font-bold normal-nums ${className}`}
    >
      {drawing.shapes.map((shape, index) => (
        <ShapeView key={index} shape={shape} />
      ))}
    </svg>
  );
}
