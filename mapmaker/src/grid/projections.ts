/** By EPSG code, those that proj4 lacks. It knows WGS84, Web Mercator and the UTM zones. */
export const PROJECTIONS: Record<number, string> = {
    // The National Grid, with the same Helmert transform as the app's readout.
    27700:
        '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
        '+towgs84=446.448,-125.157,542.06,0.1502,0.247,0.8421,-20.4894 +units=m',
    // Lambert-93, in which IGN publishes terrain.
    2154:
        '+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 ' +
        '+ellps=GRS80 +units=m',
};
