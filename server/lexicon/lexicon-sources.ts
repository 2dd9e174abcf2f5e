import type { Resource } from '../resources/fetch-resource';

const GITHUB_FILES = 'https://raw.githubusercontent.com';

const DUTCH_WIKTIONARY_HASHES = {
    a: 'dcb76dd520239df449ec11e5550b7b84afada3cc8494714ff5709480f236dad6',
    b: 'f44f9ad3f1731b4c67fc2eb59bef8320c0d1dd169830c46a917f2dbbd588b245',
    c: '92dde927245c3799c9834ea71d9d4dc449978f8a8d2e18f69cb177c69090c11e',
    d: '25c652c541810c231d0ea4ad36e8d05cf16e1c54e25e0bf4eef078d4f0b21933',
    e: '40e8bebfa3c006e91298eb6fbb960305477b55569bce9d0fc834645a148de819',
    f: '87fd96ef6816f929656961909900a38007e3eb6c499c5c62feb791b583ff3c74',
    g: '7e233744b01d4cfefdec41f8cdf3f8362b1091cbedaa9f1ae8e1c84430bb0ae7',
    h: '9591749a9e795bccf05ebda32a63d3b5a0158e887bda5e958610370d13a1ea49',
    i: 'bd35072a268bbcc0b95cb4e5805c2b3385df53d9dc028f629abfee8ae52a2f05',
    j: 'baec2da326de2434e92fdc0209279196b0dae8d62139bfdb81e14dd3f97c85fb',
    k: '5c4d524f43b665a8e0ca7b3d4bc397a854a5ab04e5137b4f8e0c8e144c89dcdf',
    l: 'c2d0f5c6adcde7cf2c57e696df65ee8ea2cc5c5c21ee76f697b851cd9c207fa0',
    m: 'e873e2b9a1ca5bcaa2333d24f9ec91f944d40d3d72eb92cbdd76cc388f1c23ef',
    n: '2e6b2209da69a0cd0a149c9b5aac7a672cdef83c9588465a355566a16e607ce5',
    o: '76246da125512d10a44248215edf872055b04461919a3f45e194ffb72f1a23ec',
    p: '4e75ebcab145067a3376a5b6bf18a235715e208b66e5d789ab47061695388683',
    q: '93edbfdb66174e1a5e07450c8c81e8c0f268caab1621517538cc005dc01b2a30',
    r: '0197754ab0819f34114cc66047066388774c9263c36a7e0dbc6654aeab989878',
    s: '3199821d4c0835914fab830a086158bc18460b06a3397f1c5a11622d486bca67',
    t: '72f99e67a1e7f3aa12238eb0758e11e1b6fc96340c74e5c0fc59d4fdd71f9164',
    u: '07f38ec08525ba77f5e0372f492fdfb8cd7fc93422eb6b09c24666ce100fc707',
    v: 'dc698b8eb7ef8760e84d49d36eafecec16872fc8b3d63db230b8175305e91383',
    w: '8a5047cda141ef94f155fd28f23037da724f0e0b2c3b17481a29cf80edfefa38',
    x: '6069fbfefde6c8789dca8ae3911b6dbf603542b8472c1cba548f95d3144512b0',
    y: '07f9ce317c1c12a69b480a2364617bbe1bd289317b07a9854b31151010f0ed81',
    z: '29f17911d3747b4a0a9b9f265b67a719e91cdf21371d79e452ee277c6196643a',
};

/** The Dutch entries of the English Wiktionary, one file for each initial letter. */
export const DUTCH_WIKTIONARY_SOURCES: Resource[] = Object.entries(DUTCH_WIKTIONARY_HASHES).map(([letter, sha256]) => ({
    file: `wiktionary-nl-en-${letter}.json`,
    url: `${GITHUB_FILES}/peterpeeterspeter/woordenboek/2a317603003d00c8aae4900644d00fc8d9e5feb8/data/${letter}_dict.json`,
    sha256,
}));

export const SOURCES = {
    englishWiktionary: {
        file: 'wiktionary-en-nl.txt',
        url: `${GITHUB_FILES}/open-dsl-dict/wiktionary-dict/74c2c11f3398606ef334dd6d0d3ecb9555a44faf/src/en-nl-enwiktionary.txt`,
        sha256: '6cf56afc1a5053d89ca9fce13b33d8bbc355d52467d531d35e75e89879944bea',
    },
    tatoeba: {
        file: 'tatoeba-nld-eng.zip',
        url: `${GITHUB_FILES}/BMKessels/lstm_lecture/2ef6fb5a6e851a258e29f348bc8c54a4dc04a530/nld-eng.zip`,
        sha256: '58102e8188bf5520d2d2491150bbee58bc4c528e635f224a135299b919849eee',
    },
    dutchForms: {
        file: 'forms-nl.tsv',
        url: `${GITHUB_FILES}/unimorph/nld/7654cbfbb81589d03f98231cec2e3ad21ee9e8aa/nld`,
        sha256: '86f3504cc426c9beffe8566406294f7f71505d46a2bba8773bdcf2e9c5a3d750',
    },
    englishForms: {
        file: 'forms-en.tsv',
        url: `${GITHUB_FILES}/michmech/lemmatization-lists/943c9d5f04ed714d9a76970fdb00437e94bb9afb/lemmatization-en.txt`,
        sha256: 'e9fe1da4006af7a1ee8c54e6d2e9d58c64ec0d18f36836147f54f4e68f1de565',
    },
    englishIpa: {
        file: 'ipa-en.tsv',
        url: `${GITHUB_FILES}/CUNY-CL/wikipron/27ce3517353a16bb98c46ce14baffdd09e375bc0/data/scrape/tsv/eng_latn_uk_broad_filtered.tsv`,
        sha256: 'b6de9b79129a3c04a59d19898c4d5d97909fe33fd87a8af136a1302dfd0700db',
    },
    dutchFrequencies: {
        file: 'frequency-nl.txt',
        url: `${GITHUB_FILES}/hermitdave/FrequencyWords/525f9b560de45753a5ea01069454e72e9aa541c6/content/2018/nl/nl_50k.txt`,
        sha256: '099bd0c27b514d54284360ad9ce2b4ef7b6903b22e848b67ab10f6aa2adb4baa',
    },
    englishFrequencies: {
        file: 'frequency-en.txt',
        url: `${GITHUB_FILES}/hermitdave/FrequencyWords/525f9b560de45753a5ea01069454e72e9aa541c6/content/2018/en/en_50k.txt`,
        sha256: '5351ff405b1126ef555791dd4d9798a48e3e9a501a9fc481a9da957752cfb458',
    },
} satisfies Record<string, Resource>;

export const ALL_SOURCES: Resource[] = [...Object.values(SOURCES), ...DUTCH_WIKTIONARY_SOURCES];
