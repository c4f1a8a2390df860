const {createInstructionFactory} = require('../../conceptSkills');

const createRealObjectSkill = createInstructionFactory({
  domain: 'Matching',
  method:
    'These cards use real things in place of pictures. Hand over the item and say the instruction once. If your child needs help, point to where it goes, then give less help each time.',
});

module.exports = [
  {
    id: 'matching-real-objects',
    name: 'Match real objects',
    level: 1,
    note: 'Set out two or three objects, one of them just like the one you hand over.',
    table: `
      spoon | Put it with the same one. (Hand over a spoon.) | Matches spoons
      cup | Put it with the same one. (Hand over a cup.) | Matches cups
      block | Put it with the same one. (Hand over a block.) | Matches blocks
      sock | Put it with the same one. (Hand over a sock.) | Matches socks
      plate | Put it with the same one. (Hand over a plate.) | Matches plates
      shoe | Put it with the same one. (Hand over a shoe.) | Matches shoes
      crayon | Put it with the same one. (Hand over a crayon.) | Matches crayons
      car | Put it with the same one. (Hand over a toy car.) | Matches cars`,
  },
  {
    id: 'matching-sorting',
    name: 'Sort real things',
    level: 2,
    note: 'Start each pile with one example, and use about six items.',
    table: `
      blocks_cars | Sort these. (Mix blocks and toy cars.) | Sorts blocks and cars
      spoons_forks | Sort these. (Mix spoons and forks.) | Sorts spoons and forks
      two_colors | Sort these. (Mix red and blue blocks.) | Sorts two colors
      three_colors | Sort these. (Mix crayons of three colors.) | Sorts three colors
      sizes | Sort these. (Mix big and little spoons.) | Sorts by size
      socks | Sort these. (Mix three pairs of socks.) | Pairs the socks
      laundry | Sort these. (Mix shirts and pants.) | Sorts shirts and pants
      groups | Sort these. (Mix toy animals and toy food.) | Sorts animals and food`,
  },
].map(createRealObjectSkill);
