require('fast-check').configureGlobal({ seed: 2027 });
