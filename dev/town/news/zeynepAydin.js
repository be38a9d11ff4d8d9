import { linkPlace } from './links.js';

export const zeynepAydin = {
  name: 'Zeynep Aydın',
  beat: 'Food and old houses',
  bio: 'Trained as an architect, and came home to measure the timber houses. Usually ends up in their kitchens.',
  art: 'author-3',
  articles: [
    {
      type: 'story',
      title: 'What the old houses of Kale Sokak remember',
      hoursAgo: 410,
      art: 'houses-dawn',
      places: ['Kale Sokak Evleri', 'Safran Konak', 'Kale Kahvesi'],
      body: `**There are two knockers** on the door of number 22. The heavy one was for men and the light one for women, so that the household knew who should answer. The postman, a tactful person, uses both.

I have spent three years measuring this street, and have yet to find a right angle. The ground floors follow the hill. The upper floors turn, each by a few degrees, so that no bay window looks into another and every one sees the terraces.

> No law made them do it. You simply did not take your neighbour’s view, any more than his hat.
> — Müzeyyen Hanım, number 14

## How to read a house

### Look up

Antlers under the eaves mean a hunter built it. A small stone dish on the wall is for the birds. A bottle on the chimney once announced a daughter of marrying age; the one at number 9 was left by a television engineer.

### Look in the cupboards

One in each bedroom hides a bath the size of a suitcase. Another revolves, so that a dish could pass from the kitchen to the guests, or to a neighbour in a hard month, without anyone seeing a face.

![Kale Sokak at dusk, from the coffee house steps](art:houses-dusk)

## Built to sway

The frames are chestnut, pegged and never nailed. In the 1995 earthquake the concrete post office cracked from top to bottom. Kale Sokak creaked like a ship and lost eleven plates.

What the houses cannot survive is being shut. A roof goes in five winters without someone underneath to hear the drip. That is why Müzeyyen Hanım, who is eighty-three, keeps the keys of four absent families, and drinks her morning coffee in a different house each day.`,
    },
    {
      title: 'Twelve Ottoman houses to be restored by spring',
      hoursAgo: 25,
      art: 'houses-day',
      places: ['Kale Sokak Evleri'],
      body: `Scaffolding goes up on Kale Sokak next week, after the heritage board approved grants for twelve of the street’s timber houses.

The grants cover roofs, frames and façades. In return, owners agree that each house will be **lived in for ten years,** and not turned into a hotel.

The work comes in three stages:

1. Roofs and gutters.
2. Chestnut frames and lime plaster.
3. Paint, matched to the oldest layer found on each house.

The street stays open on foot throughout.`,
    },
    {
      title: 'Hacı Usta’s pide wins the regional food prize',
      hoursAgo: 76,
      art: 'food-day',
      places: ['Hacı Usta Pide Salonu'],
      body: `The tahini and honey pide at ${linkPlace('Hacı Usta Pide Salonu')} has been named the best dish in the region, ahead of 140 others.

The family did not enter. A customer drove one to the judges, ninety kilometres, wrapped in a bath towel.

> It was cold by then. They should try it here.
> — Hacı Usta

The price will not change. The certificate is on the wall behind the flour.`,
    },
    {
      title: 'Courtyard concerts get six more evenings',
      hoursAgo: 196,
      art: 'concert-dusk',
      places: ['Tarihi Çifte Hamam', 'Açıkhava Tiyatrosu'],
      body: `The concerts in the hamam courtyard sold out so often that the season has been extended by six evenings.

The courtyard lies over the furnace flues, so the paving stays warm long after dark. Regulars bring a cushion and take off their shoes.

Forty seats are held back for the door each night. The closing concert moves to ${linkPlace('Açıkhava Tiyatrosu')}, and is free.`,
    },
    {
      title: 'Women’s cooperative posts its ten-thousandth jar',
      hoursAgo: 365,
      art: 'market-gold',
      places: ['Ilıcapınar Kadın Kooperatifi'],
      body: `A jar of pomegranate syrup bound for Trabzon has become the ten-thousandth order of the women’s cooperative, six years after it began with one borrowed cauldron.

Sixty households now share the work and the profit. This year it paid for nine university bursaries.

The customer, a dentist, will also receive two kilos of tarhana that she did not ask for, and instructions.`,
    },
    {
      type: 'story',
      title: 'Soup at three in the morning',
      art: 'food-gold',
      places: ['Gece Çorbacısı'],
      body: `**The first customers are the nurses.** Then come the taxi drivers, and around four, still in their good shoes, whatever is left of a wedding.`,
    },
  ],
};
