import { linkPlace } from './links.js';

export const elifKaraca = {
  name: 'Elif Karaca',
  beat: 'Springs and town life',
  bio: 'Born two streets from the springs. Writes about the town’s water and the people who tend it.',
  art: 'author-1',
  articles: [
    {
      type: 'story',
      title: 'The woman who keeps the hamam’s fire',
      hoursAgo: 74,
      art: 'hamam-dusk',
      places: ['Tarihi Çifte Hamam', 'Taş Fırın'],
      body: `**Every morning at half past four,** Nermin Usta unlocks a low door behind the Çifte Hamam and walks down eleven steps in the dark. She has never needed the light.

The spring arrives warm on its own. The marble does not. For thirty-one years it has been her job to have the great stone ready before the first bather crosses the square.

> The water belongs to the mountain. We only keep the room warm for it.
> — Nermin Usta

## A trade learned by ear

She listens to the flues the way her father did. A low hum means the draught is right; a whistle means snow on the plateau by evening.

The furnace room is called the *külhan*, and it has changed little since 1472. Smoke leaves the fire sideways, spreads under the floor between two hundred brick pillars, and climbs through clay pipes in the walls. By the time it reaches the roof it has given up so much heat that pigeons sit on the chimneys.

Nobody planned for her to have the job. Her father had two sons, and trained them both. One went to Germany and the other turned out to be afraid of the dark. Nermin, who had only ever been sent down with lunch, was twenty-four the winter the old man broke his hip. She ran the fire for nine weeks before the manager found out.

“He came down to tell my father that the stone had never been so even,” she says. “I let him finish.”

![The twin domes before dawn, when only the furnace is awake](art:hamam-night)

## What goes on the fire

There is an order, and she will not be hurried through it.

1. **Vine cuttings,** to wake the embers.
2. **Olive pomace** from the presses, which burns low and long.
3. **One log of oak** at six, and another at noon.

The council fitted a gas burner in 2011. It is serviced every year, and she dusts it on Fridays.

At seven the boy from ${linkPlace('Taş Fırın')} brings two simit and takes away a bucket of ash for the baker’s roses. Neighbours still leave clay pots of beans by the furnace mouth on their way to work. She has never mixed up a pot, though she admits to salting one that belongs to a retired judge.

---

She is fifty-five now, and people have begun to ask who comes next. She nods toward the steps. Her niece Defne, who is studying mechanical engineering, has been bringing lunch down since the summer.

“Last week she stopped on the fourth step and said the east flue sounded wrong,” Nermin Usta says. She shuts the iron door with her foot. “It was a swallow’s nest. I had known for an hour. But *only* an hour.”`,
    },
    {
      type: 'story',
      title: 'The last shepherds of Gökçe Yaylası',
      hoursAgo: 580,
      art: 'plateau-day',
      places: ['Gökçe Yaylası', 'Yayla Evleri'],
      body: `**Forty families** once took their flocks up to the plateau each May. This year there were three.

Veli Karakeçili counts his sheep without numbers. He stands on the fountain wall as they pass and notices who is missing, the way you would at a wedding. There are two hundred and twelve. I counted; he was politely uninterested.

## The long way up

The road takes twenty minutes by car. The flock takes two days, by a track older than the town, and stops where it has always stopped. One of those places is now the car park of a hotel. The manager moves the cars.

![Evening on the ridge, above the last of the junipers](art:plateau-dusk)

> People ask if I am lonely up here. I have seen them in town, waiting for the lift.
> — Veli Karakeçili

## What the grass needs

A botanist who has surveyed the pasture for a decade found ninety kinds of flower where the sheep graze, and thirty where they no longer do. Without the flocks the thorn closes in, and the orchids that visitors climb up to photograph go with them.

That finding has done what sentiment could not. From next season the district will pay herders by the hectare they keep open. Veli’s daughter Hatice has worked out that it covers the winter feed, with enough left for a solar panel. She has put off her move to İzmir by a year.

“One year,” she says. Her father, on the wall, is careful not to look pleased.`,
    },
    {
      type: 'story',
      title: 'A first-timer’s guide to kaplıca manners',
      hoursAgo: 820,
      revisedHoursAgo: 200,
      art: 'terrace-dawn',
      places: ['Tarihi Çifte Hamam', 'Kaplıca Otel', 'Peştemal Dokuma Evi'],
      body: `**Nobody will tell you the rules,** because nobody here remembers learning them. These are the ones my grandmother enforced.

## Before you go

- A *peştemal*, the thin cotton wrap. The baths lend them; ${linkPlace('Peştemal Dokuma Evi')} sells one that will outlive you.
- Sandals that grip wet marble.
- Water to drink:
  - a glass before,
  - two glasses after.

## In the water

1. **Wash first.** The pool is for soaking.
2. **Go in slowly.** Ankles, knees, then a pause to discuss the weather.
3. **Come out after fifteen minutes,** however well you feel.

### The basin is not yours

Scoop from it with the copper bowl and pour over yourself, away from your neighbour. Soap never goes in the basin. This is the only mistake for which you will be spoken to.

![Bath bowls from the coppersmiths’ lane](art:copper-day)

### If you feel faint

Sit on the floor and say so. Six people will have been waiting all morning for the chance to help. If you are pregnant or have a heart condition, ask a doctor before you bathe; in an emergency call [112](tel:112).

## Afterwards

Someone will say *sıhhatler olsun*, may it bring you health. Say *sağ olun*, accept the tea, and make no plans.

> Whoever hurries out of a bath has only got wet.`,
    },
    {
      title: 'Upper terraces reopen with a new barefoot path',
      hoursAgo: 2,
      revisedHoursAgo: 0.5,
      art: 'terrace-day',
      places: ['Ak Teraslar'],
      body: `After two dry summers, the water is running over the top pools again.

The five highest basins of ${linkPlace('Ak Teraslar')} were closed when the spring weakened and the stone began to grey. Since three unlicensed wells were capped, the flow has risen from 19 to 31 litres a second, enough to turn the rock white again.

A new 400-metre path leads visitors along the rim without crossing the youngest stone, which is as soft as chalk.

> It grows a millimetre a year. One shoe can undo a decade.
> — Dr Sevgi Tunalı, site geologist

## If you go

- The gate is open from **06:30 to 20:00**.
- Sixty people may be on the upper path at a time. It is quietest before nine.
- Residents enter free with an identity card.`,
    },
    {
      title: 'Çifte Hamam stays open late for shift workers',
      hoursAgo: 29,
      art: 'hamam-night',
      places: ['Tarihi Çifte Hamam'],
      body: `Both sides of the old baths now close at 23:00, two hours later than before, after a petition from nurses at the state hospital.

“We finish at eight and the door shut at nine,” said Gülay Erdem, who collected 340 signatures in the staff canteen. “We were the only people in town who never got a bath.”

Entry after 21:00 is half price, and the last scrub begins at 22:15. Book on [0258 555 01 72](tel:+902585550172) or at [ciftehamam.example](https://ciftehamam.example).`,
    },
    {
      title: 'Kırmızı Su is two degrees hotter, and nobody is worried',
      hoursAgo: 270,
      art: 'terrace-gold',
      places: ['Kırmızı Su'],
      body: `The red spring now leaves the ground at 56 °C, up from 54 °C at the last survey. Geologists say the cause is a repaired irrigation ditch.

For years the ditch leaked cold water into the gravel above the spring. With the leak stopped, the spring has returned to the temperature recorded by a French traveller in 1887, who boiled an egg in it, or tried to.

A rail has been added at the source. **Keep children and dogs to the lower pool,** where the water has cooled to 38 °C.`,
    },
    {
      title: 'Spring water report: all eleven sources pass',
      hoursAgo: -40,
      art: 'terrace-dusk',
      places: ['Ak Teraslar'],
      body: `Every public spring in the district has passed its yearly test, the provincial laboratory says. The full tables are on display at the town hall.`,
    },
  ],
};
