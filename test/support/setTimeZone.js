/** Gives the test workers the same time zone on every machine. */
module.exports = function setTimeZone() {
    process.env.TZ = 'Europe/London';
};
