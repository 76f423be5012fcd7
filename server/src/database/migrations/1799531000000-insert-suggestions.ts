import type { MigrationInterface, QueryRunner } from 'typeorm';

const SUGGESTIONS_BY_CATEGORY: Record<string, [text: string, reason: string][]> = {
  general: [
    ['Pour a glass of water to have alongside.', 'A sip now and then sets an easy pace.'],
    ['Pause halfway and notice how hungry you still are.', 'Fullness is easier to feel when you give it a moment.'],
    ['Put your phone aside while you eat.', 'It is easier to notice when you feel satisfied.'],
    ['Take the first few bites slowly.', 'An unhurried start often sets the pace for the rest.'],
    ['Find a comfortable place to sit and enjoy it.', 'Sitting down turns eating into a proper break.'],
    ['Finish each mouthful before you reach for the next.', 'A slower pace gives fullness time to arrive.'],
    ['Take a slow breath before you start.', 'A short pause helps you notice how hungry you are.'],
    ['Give it a few minutes before deciding on more.', 'Fullness can arrive a little after the last bite.'],
  ],
  sweet: [
    ['Add a handful of berries on the side.', 'Fruit brings fibre and makes something sweet last longer.'],
    ['Have some Greek or soya yoghurt alongside.', 'A little protein can make it more satisfying.'],
    ['Make a cup of tea and sit down with it.', 'Something sweet is easier to savour without a rush.'],
    ['Slice an apple or a pear to go with it.', 'You get more to eat, and some fibre with it.'],
    ['Serve the amount you fancy, then put the rest away.', 'Deciding once leaves you free to enjoy it.'],
    ['Pour a glass of milk or soya milk to go with it.', 'Both add protein, which can help you feel fuller.'],
    ['Follow it with a satsuma or a few grapes.', 'Fresh fruit rounds it off and adds a little fibre.'],
  ],
  fruit: [
    ['Pair your fruit with Greek or soya yoghurt.', 'Protein alongside can make fruit more filling.'],
    ['Add a small handful of nuts or seeds.', 'They bring crunch, fibre and a little protein.'],
    ['Have a spoonful of peanut butter with your fruit.', 'A little protein can make a snack more satisfying.'],
    ['Have a glass of milk or soya milk with your fruit.', 'It is a quick way to add some protein.'],
    ['Add cottage cheese or soya yoghurt on the side.', 'The fruit brings the fibre and this brings the protein.'],
    ['Have an oatcake with your fruit.', 'Oats add fibre and give you something more to chew.'],
  ],
  addVegetables: [
    ['Add a handful of salad leaves on the side.', 'Vegetables add volume, which can help with hunger.'],
    ['Warm some frozen peas to go alongside.', 'They add fibre and need no chopping.'],
    ['Slice a tomato or some cucumber to go with it.', 'Water-rich vegetables make a meal go further.'],
    ['Add a helping of any vegetable you like.', 'More vegetables can mean less hunger later.'],
    ['Put a few carrot or pepper sticks on the side.', 'They bring crunch and fibre with no cooking.'],
    ['Steam some broccoli or green beans to go with it.', 'Greens add fibre and fill out the plate.'],
    ['Start with a cup of vegetable soup.', 'It is a warm, easy way to fit in more vegetables.'],
    ['Add a handful of cherry tomatoes.', 'They make the meal bigger and only need a rinse.'],
  ],
  addProtein: [
    ['Add a palm of protein, such as chicken, fish or tofu.', 'Protein can help a meal feel more filling.'],
    ['Add a boiled egg or a scoop of chickpeas.', 'Either adds protein with very little effort.'],
    ['Spoon some beans or lentils alongside.', 'They bring protein and fibre together.'],
    ['Add some tinned tuna or butter beans.', 'Protein from the cupboard needs no cooking.'],
    ['Add a handful of edamame beans.', 'They are rich in protein, which can help with fullness.'],
    ['Have cottage cheese or smoked tofu on the side.', 'Some protein can make this more satisfying.'],
    ['Add a few slices of cooked chicken or tempeh.', 'Protein can help you keep muscle as you lose weight.'],
    ['Add a handful of cooked prawns or tofu pieces.', 'Both add protein and are ready in minutes.'],
  ],
  starchHeavy: [
    ['Make a little room on the plate for extra vegetables.', 'The plate stays just as full, with more fibre on it.'],
    ['Have a crunchy side salad with it.', 'Salad adds volume, which can help with hunger.'],
    ['Add a spoonful of beans or chickpeas on the side.', 'Their protein and fibre go well with a starchy meal.'],
    ['Add some roasted or stir-fried vegetables.', 'They make a starchy meal go further.'],
    ['Go for wholegrain or skin-on next time you have this.', 'It is much the same meal with more fibre.'],
  ],
  balanced: [
    ['Put this meal on next week’s menu too.', 'Vegetables with protein make a filling pair.'],
    ['Make extra next time, for an easy lunch.', 'Vegetables and protein will be ready when you are busy.'],
    ['Add these ingredients to your shopping list.', 'A filling meal is easier to repeat when it is in the fridge.'],
    ['Sprinkle a spoonful of seeds on top.', 'They add crunch and fibre to your vegetables and protein.'],
    ['Finish it with fresh herbs or a squeeze of lemon.', 'It looks like vegetables and protein are already there.'],
    ['Take your time over this one.', 'Vegetables and protein can fill you up, given a few minutes.'],
  ],
  hasVegetables: [
    ['Scatter some chickpeas over your vegetables.', 'Extra protein can make them more filling.'],
    ['Top your vegetables with toasted seeds or nuts.', 'They add crunch, fibre and a little protein.'],
    ['Add a boiled egg or some tofu to your vegetables.', 'Vegetables bring the volume and this brings protein.'],
    ['Have a spoonful of hummus with your vegetables.', 'It adds flavour, fibre and a little protein.'],
    ['Stir some cooked lentils through your vegetables.', 'They add protein and fibre in one spoonful.'],
    ['Dress your vegetables with lemony Greek or soya yoghurt.', 'It makes a creamy dressing with some protein in it.'],
  ],
};

export class InsertSuggestions1799531000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    const statement = 'INSERT INTO suggestions (category, text, reason) VALUES ($1, $2, $3)';
    for (const [category, suggestions] of Object.entries(SUGGESTIONS_BY_CATEGORY)) {
      for (const [text, reason] of suggestions) {
        await queryRunner.query(statement, [category, text, reason]);
      }
    }
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DELETE FROM suggestions');
  }
}
