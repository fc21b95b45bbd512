/** The problems that the JSON readers report. */
export const JSON_PROBLEM_MESSAGES = {
  unknown_json: {
    en: 'This is neither a GeoJSON FeatureCollection nor a BMKG forecast.',
    id: 'Berkas ini bukan FeatureCollection GeoJSON maupun prakiraan BMKG.',
  },
  invalid_property: {
    en: '"{property}" is missing or not valid.',
    id: '"{property}" tidak ada atau tidak sah.',
  },
  invalid_coordinates: {
    en: 'The coordinates must be longitude and latitude in degrees (WGS 84).',
    id: 'Koordinat harus berupa bujur dan lintang dalam derajat (WGS 84).',
  },
  ignored_feature: {
    en: 'This feature is neither a line nor a point, and is left out.',
    id: 'Fitur ini bukan garis maupun titik, dan dilewati.',
  },
  feature_without_road: {
    en: 'This feature names no road in "{property}", and is left out.',
    id: 'Fitur ini tidak menyebut ruas di "{property}", dan dilewati.',
  },
  unmatched_line: {
    en: 'No single road is called "{name}", so its line is left out. Add the name as an alias of its road and import again. Similar roads: {suggestions}.',
    id: 'Tidak ada tepat satu ruas bernama "{name}", jadi garisnya dilewati. Tambahkan nama itu sebagai alias ruasnya, lalu impor lagi. Ruas yang mirip: {suggestions}.',
  },
  too_many_road_names: {
    en: 'The file names more than {limit} roads. Split it into several.',
    id: 'Berkas menyebut lebih dari {limit} ruas. Pecah menjadi beberapa bagian.',
  },
  line_too_short: { en: 'A line needs at least two points.', id: 'Garis memerlukan setidaknya dua titik.' },
  line_too_complex: {
    en: 'The line of {road} has more than {maxPartCount} parts, {maxPointCount} points, or {maxSimplifiedCount} points after simplification.',
    id: 'Garis {road} memiliki lebih dari {maxPartCount} bagian, {maxPointCount} titik, atau {maxSimplifiedCount} titik setelah disederhanakan.',
  },
  line_direction_unknown: {
    en: 'The line of {road} is left out: the road needs two gates or rest areas with a position to show which way its km rise.',
    id: 'Garis {road} dilewati: ruas ini perlu dua gerbang atau rest area berkoordinat untuk menentukan arah naiknya KM.',
  },
  line_far_from_road: {
    en: 'A line of {road} is left out: it lies {distanceKm} km from that road.',
    id: 'Satu garis {road} dilewati: letaknya {distanceKm} km dari ruas itu.',
  },
  rest_area_without_km: {
    en: '"{name}" gives no km and side, such as "KM 57+000 A", and is left out.',
    id: '"{name}" tidak memuat KM dan jalur, seperti "KM 57+000 A", dan dilewati.',
  },
  rest_area_side_kept: {
    en: 'The file puts {name} on side {fileDirection}. The rest area at that position stays on side {direction}.',
    id: 'Berkas menempatkan {name} di jalur {fileDirection}. Rest area di posisi itu tetap di jalur {direction}.',
  },
  segment_required: {
    en: 'A BMKG forecast names no segment. Choose the segment (--segment).',
    id: 'Prakiraan BMKG tidak menyebut segmen. Pilih segmennya (--segment).',
  },
  forecast_location_count: {
    en: 'The file must hold the forecast of one location. It holds {locationCount}.',
    id: 'Berkas harus memuat prakiraan satu lokasi. Berkas ini memuat {locationCount}.',
  },
  unknown_weather: {
    en: 'The weather "{description}" is not known, so this step is left out.',
    id: 'Cuaca "{description}" tidak dikenal, jadi langkah ini dilewati.',
  },
};
