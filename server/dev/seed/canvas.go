package seed

import (
	"image"
	"image/color"
	"image/draw"
	"math"

	"golang.org/x/image/vector"

	"tercet/internal/convert"
)

// pixelsPerUnit converts the coordinates of the drawings to pixels.
const pixelsPerUnit = 4

type point struct{ x, y float32 }

// canvas draws flat shapes. Its colors are 0xRRGGBB.
type canvas struct{ *image.RGBA }

func newCanvas(width, height int, background uint32) canvas {
	c := canvas{image.NewRGBA(image.Rect(0, 0, width*pixelsPerUnit, height*pixelsPerUnit))}
	c.fillBelow(0, background)
	return c
}

func (c canvas) fillBelow(y int, rgb uint32) {
	draw.Draw(c.RGBA, c.Bounds().Add(image.Pt(0, y*pixelsPerUnit)), toUniform(rgb), image.Point{}, draw.Src)
}

// fillShape fills the smooth closed curve that has controlPoints.
func (c canvas) fillShape(rgb uint32, controlPoints []point) {
	var bounds image.Rectangle
	for _, control := range controlPoints {
		x, y := int(control.x*pixelsPerUnit), int(control.y*pixelsPerUnit)
		bounds = bounds.Union(image.Rect(x, y, x+1, y+1))
	}
	bounds = bounds.Intersect(c.Bounds())
	pixels := convert.Slice(controlPoints, func(control point) point {
		return point{control.x*pixelsPerUnit - float32(bounds.Min.X), control.y*pixelsPerUnit - float32(bounds.Min.Y)}
	})
	rasterizer := vector.NewRasterizer(bounds.Dx(), bounds.Dy())
	first, last := pixels[0], pixels[len(pixels)-1]
	rasterizer.MoveTo((last.x+first.x)/2, (last.y+first.y)/2)
	for index, current := range pixels {
		next := pixels[(index+1)%len(pixels)]
		rasterizer.QuadTo(current.x, current.y, (current.x+next.x)/2, (current.y+next.y)/2)
	}
	rasterizer.Draw(c.RGBA, bounds, toUniform(rgb), image.Point{})
}

func (c canvas) fillEllipse(rgb uint32, center point, radiusX, radiusY float32) {
	controlPoints := make([]point, 12)
	for index := range controlPoints {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / float64(len(controlPoints)))
		controlPoints[index] = point{center.x + radiusX*float32(cosine), center.y + radiusY*float32(sine)}
	}
	c.fillShape(rgb, controlPoints)
}

func toUniform(rgb uint32) image.Image {
	return image.NewUniform(color.RGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: 0xff})
}
