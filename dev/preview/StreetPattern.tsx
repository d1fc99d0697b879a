import type {ReactElement} from 'react';

/** An endless invented street plan. preview.css holds its colours. */
export function StreetPattern({offsetX, offsetY}: {offsetX: number; offsetY: number}): ReactElement {
    return (
        <svg width="100%" height="100%">
            <pattern
                id="streets"
                width={600}
                height={720}
                patternUnits="userSpaceOnUse"
                patternTransform={`translate(${offsetX} ${offsetY}) rotate(-14)`}>
                <path className="park" d="M8 150h112v110H8zM470 480h110v96H470z" />
                <path
                    className="street"
                    strokeWidth={3}
                    d="M65 0v720M190 0v720M250 0v720M410 0v720M525 0v720M0 70h600M0 205h600M0 330h600M0 460h600M0 530h600M0 660h600"
                />
                <path
                    className="street"
                    strokeWidth={8}
                    d="M125 0v720M460 0v720M590 0v720M0 142h600M0 268h600M0 396h600M0 590h600"
                />
                <path className="river" strokeWidth={42} d="M350 0C350 140 280 200 290 360S350 580 350 720" />
            </pattern>
            <rect width="100%" height="100%" fill="url(#streets)" />
        </svg>
    );
}
