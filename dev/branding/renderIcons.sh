#!/bin/sh
# Renders icon.svg to the PNG files in android/ and ios/.
# Requires rsvg-convert and ImageMagick.
set -eu
cd "$(dirname "$0")"

android_resources=../../android/app/src/main/res
ios_assets=../../ios/Plugmark/Images.xcassets

# Arguments: corner radius at 1024 px, icon size, canvas size, output path.
render_rounded_icon() {
  rsvg-convert --width 1024 icon.svg | convert - \
    \( -size 1024x1024 xc:black -fill white -draw "roundrectangle 0,0 1023,1023 $1,$1" \) \
    -alpha off -compose CopyOpacity -composite -compose Over \
    -resize "$2x$2" -background none -gravity center -extent "$3x$3" -strip "PNG32:$4"
}

# Android 7 icons: a 44 dp shape on a 48 dp canvas.
for density_and_size in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  output_directory="$android_resources/mipmap-${density_and_size%:*}"
  canvas_size=${density_and_size#*:}
  icon_size=$((canvas_size * 44 / 48))
  render_rounded_icon 230 "$icon_size" "$canvas_size" "$output_directory/ic_launcher.png"
  render_rounded_icon 511 "$icon_size" "$canvas_size" "$output_directory/ic_launcher_round.png"
done

for scale in 2 3; do
  icon_size=$((96 * scale))
  render_rounded_icon 280 "$icon_size" "$icon_size" "$ios_assets/LaunchIcon.imageset/LaunchIcon@${scale}x.png"
done

# The App Store rejects an icon with an alpha channel.
rsvg-convert --width 1024 icon.svg |
  convert - -alpha off -strip "PNG24:$ios_assets/AppIcon.appiconset/AppIcon.png"
